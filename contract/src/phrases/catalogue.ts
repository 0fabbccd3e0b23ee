import { requestRefusals } from './requests';

/** Every reason for which the server turns a request down, by its code. */
export const REFUSALS = {
  ...requestRefusals,
};

/** Every sentence that the server words. Keys besides codes are `group.kind`. */
export const PHRASES = {
  ...REFUSALS,
};

export type RefusalCode = keyof typeof REFUSALS;
export type PhraseKey = keyof typeof PHRASES;
/** A write, named by the phrase that the audit trail shows for it. */
export type AuditAction = Extract<PhraseKey, `audit.${string}`>;
