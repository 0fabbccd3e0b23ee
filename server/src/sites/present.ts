import type { ReviewState } from '@mining-permits/contract/enums';
import { toTonnes } from '@mining-permits/contract/quantities';
import type { Lease, Stockyard } from '@mining-permits/contract/schemas/sites';
import { indianDay } from '@mining-permits/contract/time';
import type { sites, siteTerms } from '../db/tables/sites';
import { hectares } from './boundary/geometry';

export type Terms = typeof siteTerms.$inferSelect;

export interface SiteView {
  site: typeof sites.$inferSelect;
  ownerName: string | null;
  /** At least one of the two is there. */
  current: Terms | null;
  proposed: Terms | null;
  issuedKg: number | null;
}

export const shownTerms = ({
  current,
  proposed,
}: Pick<SiteView, 'current' | 'proposed'>): Terms => (current ?? proposed)!;

export function stateOf({ approvedAt, rejection }: Terms): ReviewState {
  if (approvedAt) return 'approved';
  return rejection ? 'rejected' : 'pending';
}

const yardTerms = ({ validTo, fileUrl, location }: Terms) => ({
  validTo,
  fileUrl,
  location,
});

const leaseTerms = (terms: Terms) => ({
  ...yardTerms(terms),
  mineral: terms.mineral!,
  boundary: terms.boundary!,
  areaHa: terms.areaHa!,
  measuredHa: hectares(terms.boundary!),
  annualCapTonnes: toTonnes(terms.annualCapKg!),
});

function presentSite<Shown>(
  view: SiteView,
  now: Date,
  show: (terms: Terms) => Shown
) {
  const { site, current, proposed } = view;
  const terms = shownTerms(view);
  return {
    ...show(terms),
    id: site.id,
    ownerName: view.ownerName,
    district: site.district,
    status: stateOf(terms),
    statusReason: terms.rejection,
    usable: current !== null && current.validTo >= indianDay(now),
    createdAt: site.createdAt.toISOString(),
    change: current &&
      proposed && {
        ...show(proposed),
        id: proposed.id,
        state: stateOf(proposed),
        reason: proposed.rejection,
        createdAt: proposed.submittedAt.toISOString(),
      },
  };
}

export const presentLease = (view: SiteView, now: Date): Lease => ({
  ...presentSite(view, now, leaseTerms),
  lesseeId: view.site.ownerId,
  leaseNo: view.site.number,
  capUsedTonnes: toTonnes(view.issuedKg ?? 0),
});

export const presentStockyard = (view: SiteView, now: Date): Stockyard => ({
  ...presentSite(view, now, yardTerms),
  stockistId: view.site.ownerId,
  licenceNo: view.site.number,
});
