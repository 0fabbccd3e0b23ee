import { isOpen, stateAt } from '@mining-permits/contract/permitState';
import type {
  Permit,
  PermitQuery,
} from '@mining-permits/contract/schemas/permits';
import { indianDay } from '@mining-permits/contract/time';
import { squeeze } from '@mining-permits/contract/typing';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { isRefusal } from '../../api/errors';
import { keptPermits } from '../../hooks/api/keptPermits';
import type { PagedList } from '../../hooks/api/usePagedList';
import { usePermits } from '../../hooks/api/usePermits';
import { useUser } from '../../hooks/api/useSession';

const holds = (text: string, typed = ''): boolean =>
  squeeze(text).includes(squeeze(typed));

function fits(permit: Permit, query: PermitQuery, userId: string): boolean {
  const day = indianDay(new Date(permit.issuedAt));
  const state = stateAt(permit, Date.now());
  const { from = day, to = day, type = permit.type, only } = query;
  return (
    holds(permit.vehicleRegNo, query.vehicle) &&
    holds(permit.number, query.number) &&
    from <= day &&
    day <= to &&
    type === permit.type &&
    (query.state ?? state) === state &&
    (only !== 'live' || (permit.live && state !== 'expired')) &&
    (only !== 'incoming' ||
      (permit.receiverId === userId && isOpen(permit.state)))
  );
}

/** The server's list or, when it cannot be reached, what the device has kept. */
export function useReachablePermits(
  query: PermitQuery
): PagedList<Permit> & { kept: boolean } {
  const client = useQueryClient();
  const user = useUser();
  const focused = useIsFocused();
  const list = usePermits(query, focused && user.role === 'transporter');
  const copies =
    list.error && !isRefusal(list.error) ? keptPermits(client) : [];
  if (copies.length === 0) return { ...list, kept: false };
  const items = copies
    .map(({ permit }) => permit)
    .filter(permit => fits(permit, query, user.id));
  return {
    ...list,
    items,
    hasMore: false,
    loadMore: () => undefined,
    kept: true,
  };
}
