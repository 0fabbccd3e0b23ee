import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { type ColorName, colors } from '../../theme';

export function Spinner({
  color = 'accent',
}: {
  color?: ColorName;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />
  );
}
