import type { ReactElement } from 'react';
import type { Site } from '../../../api/endpoints/sites';
import { RecordCard } from '../../../components';
import { useAppNavigation } from '../../../navigation/params';
import { kindOf, useSiteHeading, useTerms } from './siteWords';

const ON_CARD = ['layers', 'resize', 'calendar'];

export function SiteCard({ site }: { site: Site }): ReactElement {
  const navigation = useAppNavigation();
  const headingOf = useSiteHeading();
  const termsOf = useTerms();
  return (
    <RecordCard
      {...headingOf(site)}
      figures={termsOf(site).filter(({ icon }) => ON_CARD.includes(icon))}
      onPress={() =>
        navigation.navigate('Site', { kind: kindOf(site), id: site.id })
      }
    />
  );
}
