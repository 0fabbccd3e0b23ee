import { hasRole, SELLERS } from '@mining-permits/contract/roles';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '../../components';
import { useUser } from '../../hooks/api/useSession';
import { useAppNavigation } from '../../navigation/params';

/** How this user comes by a first permit. Only an issuer has an action. */
export function useNoPermits(): EmptyStateProps {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useUser();
  const icon = 'document-text-outline';
  if (!hasRole(user, SELLERS)) {
    return {
      icon,
      message: t(
        user.role === 'transporter' ? 'permits.noneCarried' : 'permits.none'
      ),
    };
  }
  return {
    icon,
    message: t('permits.noneIssued'),
    action: {
      label: t('issue.title'),
      onPress: () => navigation.navigate('IssuePermit'),
    },
  };
}
