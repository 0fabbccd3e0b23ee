import {
  formatPlate,
  plateKey,
  readingKey,
} from '@mining-permits/contract/plates';
import type { Order } from '@mining-permits/contract/schemas/market';
import type { PermitDetail } from '@mining-permits/contract/schemas/permits';
import type { StockBalance } from '@mining-permits/contract/schemas/stock';
import type { VehicleMatch } from '@mining-permits/contract/schemas/vehicles';
import { useEffect } from 'react';
import { isRefusal } from '../../../api/errors';
import {
  type Matches,
  useVehicleMatches,
} from '../../../hooks/api/useIssueHelp';
import { useIssue } from '../../../hooks/api/usePermits';
import { type Source, stockOf } from '../../../hooks/api/useStock';
import { type AppForm, useAppForm } from '../../../hooks/useAppForm';
import { useOnline } from '../../../hooks/useOnline';
import {
  blankValues,
  ISSUE_DRAFT,
  type IssueValues,
  type Limits,
  mineralOf,
  permitOf,
  valuesFor,
} from './issueValues';

export interface IssueChoices {
  sources: [Source, ...Source[]];
  balances: StockBalance[];
  /** The order of which this permit is one load. */
  order?: Order;
}

export interface IssueForm extends IssueChoices {
  form: AppForm<IssueValues>;
  values: IssueValues;
  source: Source;
  matches: Matches<VehicleMatch>;
  /** The match that the typed plate names in full. */
  vehicle: VehicleMatch | undefined;
  limits: Limits;
  send: () => void;
}

/**
 * The limits only warn, and the server decides. After a lost answer they
 * already count the permit in question, and must not bar asking for it again.
 */
export function useIssueForm(
  { sources, balances, order }: IssueChoices,
  onIssued: (permit: PermitDetail) => void
): IssueForm {
  const online = useOnline();
  const draft = order ? `${ISSUE_DRAFT}-${order.id}` : ISSUE_DRAFT;
  const issue = useIssue(draft);
  const form = useAppForm<IssueValues>({
    defaults: {
      ...blankValues(sources[0], balances),
      ...(order && valuesFor(order, sources[0])),
    },
    draft,
    serverFields: { destPoint: 'destination', receiverId: 'receiver' },
  });
  const values = form.watch();
  const source = sources.find(({ id }) => id === values.sourceId) ?? sources[0];
  const matches = useVehicleMatches(values.vehicleRegNo, order?.id);
  const vehicle = matches.items?.find(
    ({ regNo }) => regNo === plateKey(values.vehicleRegNo)
  );

  // A refusal of the truck or the load no longer holds once these change.
  const { clearErrors } = form;
  const { vehicleRegNo, endsPreviousTrip, sourceId, mineral } = values;
  useEffect(
    () => clearErrors(['vehicleRegNo', 'qtyTonnes']),
    [clearErrors, vehicleRegNo, endsPreviousTrip, sourceId, mineral]
  );

  const send = form.submit(async checked => {
    // Noted before sending, in case the app is closed while it waits.
    if (online)
      form.setValue(
        'unanswered',
        formatPlate(readingKey(checked.vehicleRegNo))
      );
    try {
      onIssued(
        await issue.mutateAsync({
          ...permitOf(checked, source),
          orderId: order?.id,
        })
      );
    } catch (error) {
      if (isRefusal(error)) form.setValue('unanswered', '');
      throw error;
    }
  });

  const limits = {
    stock: stockOf(balances, mineralOf(values, source)),
    cap: source.lease?.leftTonnes,
    capacity: vehicle?.capacityTonnes,
  };
  return {
    sources,
    balances,
    order,
    form,
    values,
    source,
    matches,
    vehicle,
    limits,
    send,
  };
}
