import { accountPhrases, accountRefusals } from './accounts';
import { demoPhrases } from './demo';
import { eservicePhrases, eserviceRefusals } from './eservices';
import { sitePhrases, siteRefusals } from './sites';
import { marketPhrases, marketRefusals } from './market';
import { permitPhrases, permitRefusals } from './permits';
import { requestRefusals } from './requests';
import { stockPhrases, stockRefusals } from './stock';
import { surveillancePhrases, surveillanceRefusals } from './surveillance';

/** Every reason for which the server turns a request down, by its code. */
export const REFUSALS = {
  ...requestRefusals,
  ...accountRefusals,
  ...eserviceRefusals,
  ...siteRefusals,
  ...stockRefusals,
  ...permitRefusals,
  ...marketRefusals,
  ...surveillanceRefusals,
};

/** Every sentence that the server words. Keys besides codes are `group.kind`. */
export const PHRASES = {
  ...REFUSALS,
  ...demoPhrases,
  ...accountPhrases,
  ...eservicePhrases,
  ...sitePhrases,
  ...stockPhrases,
  ...permitPhrases,
  ...marketPhrases,
  ...surveillancePhrases,
};

export type RefusalCode = keyof typeof REFUSALS;
export type PhraseKey = keyof typeof PHRASES;
/** A write, named by the phrase that the audit trail shows for it. */
export type AuditAction = Extract<PhraseKey, `audit.${string}`>;
