import type {
  RoleDocument,
  UserDetail,
} from '@mining-permits/contract/schemas/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCard, Section, Text } from '../../../components';
import { Attachments } from '../../../components/organisms/Attachments';
import { SiteCard } from '../sites/SiteCard';
import { SiteTerms } from '../sites/SiteTerms';
import { VehicleCard } from '../vehicles/VehicleCard';

function DocumentCard({
  kind,
  number,
  fileUrl,
  verified,
}: RoleDocument): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordCard
      title={number}
      status={{
        label: t(
          verified ? 'users.documents.verified' : 'users.documents.unverified'
        ),
        tone: verified ? 'good' : 'caution',
      }}
      facts={[t(`users.documents.kinds.${kind}`)]}
    >
      {fileUrl ? (
        <Attachments fileUrls={[fileUrl]} />
      ) : (
        <Text variant="footnote">{t('users.documents.noPhoto')}</Text>
      )}
    </RecordCard>
  );
}

/** A registration is laid open, so that nobody approves an overlap unseen. */
export function UserRecords({ user }: { user: UserDetail }): ReactElement {
  const { t } = useTranslation();
  const sites = { lease: user.leases, stockyard: user.stockyards };
  return (
    <>
      {(['lease', 'stockyard'] as const).map(
        kind =>
          sites[kind].length > 0 && (
            <Section key={kind} title={t(`sites.${kind}.title`)}>
              {sites[kind].map(site =>
                user.actions.includes('approve') ? (
                  <SiteTerms key={site.id} site={site} />
                ) : (
                  <SiteCard key={site.id} site={site} />
                )
              )}
            </Section>
          )
      )}
      {user.documents.length > 0 && (
        <Section title={t('users.documents.title')}>
          {user.documents.map(document => (
            <DocumentCard key={document.id} {...document} />
          ))}
        </Section>
      )}
      {user.vehicles.length > 0 && (
        <Section title={t('vehicles.title')}>
          {user.vehicles.map(vehicle => (
            <VehicleCard key={vehicle.id} vehicle={vehicle} />
          ))}
        </Section>
      )}
    </>
  );
}
