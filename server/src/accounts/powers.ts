import type { RefusalCode } from '@mining-permits/contract/phrases/catalogue';
import {
  DIRECTORATE,
  hasRole,
  OFFICERS,
  PUBLIC_ROLES,
} from '@mining-permits/contract/roles';
import type { UserAction } from '@mining-permits/contract/schemas/accounts';
import type { Actor } from '../services';
import type { UserRow } from './users';

type Objection = (actor: Actor, user: UserRow) => RefusalCode | undefined;

const RESET_BY_DISTRICT = [...PUBLIC_ROLES, 'transporter'] as const;

const isAdmin = (user: Pick<Actor, 'role'>): boolean =>
  user.role === 'directorate_admin';

/** The directorate has charge of users, and only an admin of officers. */
const inCharge = (actor: Actor, user: UserRow): boolean =>
  hasRole(user, OFFICERS) ? isAdmin(actor) : hasRole(actor, DIRECTORATE);

const byCharge =
  (objection: Objection): Objection =>
  (actor, user) =>
    inCharge(actor, user) ? objection(actor, user) : 'forbidden';

const isRegistering = (user: UserRow): boolean =>
  user.status === 'pending' && user.role !== null;

/** Why an officer cannot do this to a user they can see, if there is a reason. */
export const OBJECTIONS: Record<UserAction, Objection> = {
  approve: byCharge((_, user) =>
    isRegistering(user) ? undefined : 'not_awaiting'
  ),
  reject: byCharge((_, user) =>
    isRegistering(user) && !user.statusReason ? undefined : 'not_awaiting'
  ),
  reinstate: byCharge((_, user) =>
    user.status === 'suspended' ? undefined : 'not_awaiting'
  ),
  suspend: byCharge((actor, user) => {
    if (actor.id === user.id) return 'not_on_yourself';
    return user.status === 'suspended' ? 'already_suspended' : undefined;
  }),
  role: actor => (isAdmin(actor) ? undefined : 'forbidden'),
  reset_code: (actor, user) =>
    !isAdmin(user) &&
    (inCharge(actor, user) ||
      (hasRole(actor, OFFICERS) && hasRole(user, RESET_BY_DISTRICT)))
      ? undefined
      : 'forbidden',
};

export const actionsOn = (actor: Actor, user: UserRow): UserAction[] =>
  (Object.keys(OBJECTIONS) as UserAction[]).filter(
    action => !OBJECTIONS[action](actor, user)
  );
