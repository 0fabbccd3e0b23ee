import type { Language } from '@mining-permits/contract/enums';
import type { PhraseKey } from '@mining-permits/contract/phrases/catalogue';
import type { TimelineEntry } from '@mining-permits/contract/schemas/common';
import { remark, type Params } from '../words';
import type { PermitView } from './view';

export interface Step {
  at: Date;
  key: PhraseKey;
  params?: Params;
}

export const presentStep = (
  language: Language,
  { at, key, params }: Step
): TimelineEntry => ({
  ...remark(language, key, params),
  at: at.toISOString(),
});

export const issuing = ({
  issuedAt,
  issuerName,
}: Pick<PermitView, 'issuedAt' | 'issuerName'>): Step => ({
  at: issuedAt,
  key: 'trip.issued',
  params: { name: issuerName },
});

export const expiry = ({ validUntil }: PermitView): Step => ({
  at: validUntil,
  key: 'trip.expired',
});

export const cancellation = ({
  cancelledAt,
  voidReason,
}: PermitView): Step | null =>
  cancelledAt && {
    at: cancelledAt,
    key: voidReason ? 'trip.voided' : 'trip.cancelled',
    params: { reason: voidReason },
  };

/** Whatever used up the permit's one trip, with who ended it first. */
export function tripEnds(permit: PermitView): Step[] {
  const { unloadedAt, deliveredAt, reusedAt } = permit;
  const ends: (Step | null)[] = [
    unloadedAt && {
      at: unloadedAt,
      key: 'trip.unloaded',
      params: {
        name: permit.unloaderName,
        as: `unloader.${permit.unloadedAs}`,
      },
    },
    deliveredAt && {
      at: deliveredAt,
      key:
        deliveredAt < permit.validUntil
          ? 'trip.delivered'
          : 'trip.delivered_late',
      params: { name: permit.receiverName, kg: permit.deliveredKg },
    },
    reusedAt && { at: reusedAt, key: 'trip.reused' },
  ];
  return ends.filter(step => step !== null);
}

/** Oldest first. */
export function timelineOf(
  permit: PermitView,
  sightings: Step[],
  now: Date
): Step[] {
  const closedAt =
    permit.cancelledAt ??
    permit.deliveredAt ??
    (permit.state === 'delivered' ? permit.unloadedAt! : now);
  const later = [
    ...sightings.toReversed(),
    ...tripEnds(permit),
    permit.validUntil <= closedAt ? expiry(permit) : null,
    cancellation(permit),
  ]
    .filter(step => step !== null)
    .sort((a, b) => a.at.getTime() - b.at.getTime());
  return [issuing(permit), ...later];
}
