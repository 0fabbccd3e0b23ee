import { DISTRICTS } from '@mining-permits/contract/districts';
import type { Language, Mineral } from '@mining-permits/contract/enums';
import { MAX_COUNT } from '@mining-permits/contract/limits';
import { formatNumber } from '@mining-permits/contract/quantities';
import type { Role } from '@mining-permits/contract/roles';
import {
  formatDay,
  formatMoment,
  MINUTE_MS,
} from '@mining-permits/contract/time';
import { useMemo } from 'react';
import { i18n } from '../i18n';
import { useAppSelector } from '../store';

export interface Labels {
  language: Language;
  mineral: (mineral: Mineral) => string;
  district: (name: string) => string;
  role: (role: Role) => string;
  /** "20.5 t" */
  tonnes: (tonnes: number) => string;
  /** A count that the server capped: "1,000+". */
  count: (count: number) => string;
  /** "6 Jan 2027", in Indian time. */
  day: (at: string | number | Date) => string;
  /** "6 Jan, 14:05", in Indian time. */
  moment: (at: string | number | Date) => string;
  /** "3 h 20 min", from milliseconds. */
  duration: (ms: number) => string;
}

const HINDI_DISTRICTS = new Map(DISTRICTS.map(({ name, hi }) => [name, hi]));

function labelsIn(language: Language): Labels {
  const t = i18n.getFixedT(language);
  return {
    language,
    mineral: mineral => t(`common.minerals.${mineral}`),
    district: name => (language === 'hi' && HINDI_DISTRICTS.get(name)) || name,
    role: role => t(`common.roles.${role}`),
    tonnes: tonnes => t('common.tonnes', { value: formatNumber(tonnes) }),
    count: count =>
      count < MAX_COUNT ? formatNumber(count) : `${formatNumber(MAX_COUNT)}+`,
    day: at => formatDay(new Date(at), language),
    moment: at => formatMoment(new Date(at), language),
    duration: ms => {
      const total = Math.max(0, Math.floor(ms / MINUTE_MS));
      const minutes = t('common.minutes', { minutes: total % 60 });
      if (total < 60) return minutes;
      const hours = t('common.hours', { count: Math.floor(total / 60) });
      return total % 60 ? `${hours} ${minutes}` : hours;
    },
  };
}

/** The domain's values, worded in the user's language. */
export function useLabels(): Labels {
  const language = useAppSelector(state => state.settings.language);
  return useMemo(() => labelsIn(language), [language]);
}
