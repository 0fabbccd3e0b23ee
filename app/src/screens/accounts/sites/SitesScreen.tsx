import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components';
import { useSites } from '../../../hooks/api/useSites';
import type { ScreenProps } from '../../../navigation/params';
import { SiteCard } from './SiteCard';
import { SITE_ICONS, useOwnSiteKind } from './siteWords';

export function SitesScreen({
  navigation,
}: ScreenProps<'Sites'>): ReactElement {
  const { t } = useTranslation();
  const kind = useOwnSiteKind();
  const onPress = (): void => navigation.navigate('NewSite');
  return (
    <ListScreen
      title={t(`sites.${kind}.list`)}
      action={{ label: t('common.add'), icon: 'add', onPress }}
      list={useSites(kind)}
      renderItem={site => <SiteCard site={site} />}
      empty={{
        icon: SITE_ICONS[kind],
        message: t(`sites.${kind}.empty`),
        action: { label: t(`sites.${kind}.add`), onPress },
      }}
    />
  );
}
