import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '../../../components';
import { useHealth } from '../../../hooks/api/useSession';
import { useAppNavigation } from '../../../navigation/params';

/** `clearFilters` is given only while some filter is set. */
export function useEmptyQueue(clearFilters?: () => void): EmptyStateProps {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const demo = useHealth().data?.demo;
  if (clearFilters) {
    return {
      icon: 'funnel-outline',
      message: t('alerts.noMatch'),
      action: {
        label: t('common.clearFilters'),
        variant: 'secondary',
        onPress: clearFilters,
      },
    };
  }
  return {
    icon: 'shield-checkmark-outline',
    message: t('alerts.empty'),
    action: {
      label: t(demo ? 'gates.demo.title' : 'gates.title'),
      variant: 'secondary',
      onPress: () => navigation.navigate(demo ? 'DemoEvent' : 'Gates'),
    },
  };
}
