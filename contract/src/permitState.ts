import type { PermitState } from './enums';

export const isOpen = (state?: PermitState): boolean =>
  state === 'issued' || state === 'in_transit';

/** Expiry is never stored, so the server and a phone's kept copy both ask. */
export const stateAt = (
  permit: { state: PermitState; validUntil: Date | string },
  now: Date | number
): PermitState =>
  isOpen(permit.state) && new Date(permit.validUntil) <= now
    ? 'expired'
    : permit.state;
