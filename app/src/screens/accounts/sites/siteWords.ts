import { formatPosition } from '@mining-permits/contract/coordinates';
import type { SiteKind } from '@mining-permits/contract/enums';
import { formatNumber } from '@mining-permits/contract/quantities';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../api/endpoints/sites';
import type { IconName, Status } from '../../../components';
import { useUser } from '../../../hooks/api/useSession';
import { useLabels } from '../../../hooks/useLabels';

export const SITE_ICONS = { lease: 'map', stockyard: 'cube' } as const;
const REVIEW_TONES = {
  approved: 'good',
  pending: 'caution',
  rejected: 'danger',
  ended: 'danger',
} as const;

export const kindOf = (site: Site): SiteKind =>
  'leaseNo' in site ? 'lease' : 'stockyard';

export const useOwnSiteKind = (): SiteKind =>
  useUser().role === 'lessee' ? 'lease' : 'stockyard';

interface Term {
  icon: IconName;
  label: string;
  value: string;
}

/** A site's terms in words: those in force, or those of its `change`. */
export function useTerms(): (
  terms: Site | NonNullable<Site['change']>
) => Term[] {
  const { t } = useTranslation();
  const labels = useLabels();
  return terms => {
    const end: Term = {
      icon: 'calendar',
      label: t('sites.validTo'),
      value: labels.day(terms.validTo),
    };
    if (!('boundary' in terms)) {
      return [
        {
          icon: 'location',
          label: t('sites.location'),
          value: formatPosition(terms.location),
        },
        end,
      ];
    }
    return [
      {
        icon: 'layers',
        label: t('common.mineral'),
        value: labels.mineral(terms.mineral),
      },
      {
        icon: 'resize',
        label: t('sites.area'),
        value: t('sites.hectares', { value: formatNumber(terms.measuredHa) }),
      },
      {
        icon: 'speedometer',
        label: t('sites.cap'),
        value: labels.tonnes(terms.annualCapTonnes),
      },
      end,
    ];
  };
}

export function useSiteHeading(): (site: Site) => {
  title: string;
  status: Status;
  facts: string[];
} {
  const { t } = useTranslation();
  const labels = useLabels();
  return site => {
    const state =
      site.status === 'approved' && !site.usable ? 'ended' : site.status;
    return {
      title: 'leaseNo' in site ? site.leaseNo : site.licenceNo,
      status: { label: t(`sites.states.${state}`), tone: REVIEW_TONES[state] },
      facts: [
        labels.district(site.district),
        ...(site.change
          ? [
              t(
                `sites.changes.${site.change.state === 'rejected' ? 'rejected' : 'pending'}`
              ),
            ]
          : []),
      ],
    };
  };
}
