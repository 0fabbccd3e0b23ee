import type { SiteKind } from '@mining-permits/contract/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../api/endpoints/sites';
import { DistrictField, FormScreen, Notice } from '../../../components';
import { useUser } from '../../../hooks/api/useSession';
import { useSite, useSiteSave } from '../../../hooks/api/useSites';
import { useAppForm } from '../../../hooks/useAppForm';
import { type ScreenProps, useAppNavigation } from '../../../navigation/params';
import { showToast } from '../../../services/toast';
import { useOwnSiteKind } from '../sites/siteWords';
import {
  BLANK,
  type Details,
  leaseBody,
  SERVER_FIELDS,
  siteDetails,
  stockyardBody,
} from './details';
import { SiteFields } from './fields';
import { WithRecord } from './WithRecord';

function SiteForm({
  kind,
  site,
}: {
  kind: SiteKind;
  site?: Site;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { district } = useUser();
  const draft = `site-${site?.id ?? 'new'}`;
  const save = useSiteSave(kind, site?.id, draft);
  const asked = site && siteDetails({ ...site, ...site.change });
  const form = useAppForm<Details>({
    defaults: { ...BLANK, district, ...asked },
    serverFields: SERVER_FIELDS,
    draft,
  });
  const onPress = form.submit(async details => {
    await save.mutateAsync(
      (kind === 'lease' ? leaseBody : stockyardBody)(details)
    );
    showToast(t('sites.sent'));
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t(site ? 'sites.change' : `sites.${kind}.add`)}
      subtitle={asked?.number}
      form={form}
      submit={{ label: t('sites.send'), onPress }}
    >
      {site?.status === 'approved' && (
        <Notice tone="info" message={t('sites.changeHelp')} />
      )}
      {!site && <DistrictField control={form.control} name="district" />}
      <SiteFields control={form.control} kind={kind} changing={!!site} />
    </FormScreen>
  );
}

export function NewSiteScreen(): ReactElement {
  return <SiteForm kind={useOwnSiteKind()} />;
}

export function ChangeSiteScreen({
  route,
}: ScreenProps<'ChangeSite'>): ReactElement {
  const { t } = useTranslation();
  const kind = useOwnSiteKind();
  return (
    <WithRecord
      title={t('sites.change')}
      query={useSite(kind, route.params.id)}
    >
      {site => <SiteForm kind={kind} site={site} />}
    </WithRecord>
  );
}
