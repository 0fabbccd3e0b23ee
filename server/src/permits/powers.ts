import {
  PERMIT_ACTIONS,
  type PermitAction,
} from '@mining-permits/contract/enums';
import type { RefusalCode } from '@mining-permits/contract/phrases/catalogue';
import { DIRECTORATE, hasRole, OFFICERS } from '@mining-permits/contract/roles';
import type { Actor } from '../services';
import type { PermitRow } from './state';

/** Any officer may, since trucks cross districts. */
export const maySee = (actor: Actor, permit: PermitRow): boolean =>
  hasRole(actor, OFFICERS) ||
  [permit.issuerId, permit.receiverId, permit.carrierId].includes(actor.id);

type Objection = RefusalCode | undefined;

function ifFinal({ state }: PermitRow): Objection {
  if (state === 'cancelled') return 'permit_cancelled';
  return state === 'delivered' ? 'permit_delivered' : undefined;
}

function ifNotLive(permit: PermitRow, now: Date): Objection {
  return (
    ifFinal(permit) ??
    (permit.unloadedAt ? 'permit_unloaded' : undefined) ??
    (permit.validUntil <= now ? 'permit_expired' : undefined)
  );
}

/** Why this user cannot do this to the permit now, if there is a reason. */
export const OBJECTIONS: Record<
  PermitAction,
  (actor: Actor, permit: PermitRow, now: Date) => Objection
> = {
  cancel(actor, permit, now) {
    if (actor.id !== permit.issuerId) return 'only_issuer_cancels';
    return (
      ifNotLive(permit, now) ??
      (permit.scannedAt ? 'permit_scanned' : undefined)
    );
  },
  deliver: (actor, permit) =>
    actor.id === permit.receiverId ? ifFinal(permit) : 'only_receiver_confirms',
  unload: (actor, permit, now) =>
    actor.id === permit.carrierId ||
    (actor.id === permit.issuerId && !permit.receiverId)
      ? ifNotLive(permit, now)
      : 'only_carrier_unloads',
  void: (actor, permit) =>
    hasRole(actor, DIRECTORATE) ||
    (actor.role === 'district_officer' && actor.district === permit.district)
      ? ifFinal(permit)
      : 'only_source_officer_voids',
};

export const actionsFor = (
  actor: Actor,
  permit: PermitRow,
  now: Date
): PermitAction[] =>
  PERMIT_ACTIONS.filter(action => !OBJECTIONS[action](actor, permit, now));
