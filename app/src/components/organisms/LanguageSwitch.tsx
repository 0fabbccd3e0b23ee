import type { Language } from '@mining-permits/contract/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/useLabels';
import { changeSettings } from '../../services/settings';
import { type Option, Segments } from '../molecules/Segments';

/** Each in its own script, so that its reader finds it from the other. */
const OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('frame.language')}
      options={OPTIONS}
      value={useLabels().language}
      onChange={language => void changeSettings({ language })}
    />
  );
}

/** The same choice as a header's action, for screens before the tabs. */
export function useLanguageAction(): { label: string; onPress: () => void } {
  const { language } = useLabels();
  const other = OPTIONS.find(({ value }) => value !== language)!;
  return {
    label: other.label,
    onPress: () => void changeSettings({ language: other.value }),
  };
}
