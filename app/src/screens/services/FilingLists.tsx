import {
  APPLICATION_STATES,
  COMPLAINT_STATES,
} from '@mining-permits/contract/eservices';
import { DIRECTORATE, hasRole, OFFICERS } from '@mining-permits/contract/roles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Filing, FilingKind } from '../../api/endpoints/services';
import {
  Chip,
  ChipRow,
  FilterChip,
  ListScreen,
  RecordCard,
  Text,
} from '../../components';
import { useFilings } from '../../hooks/api/useFilings';
import { useUser } from '../../hooks/api/useSession';
import { useLabels } from '../../hooks/useLabels';
import { useDistrictOptions } from '../../hooks/useOptions';
import { useAppNavigation } from '../../navigation/params';
import { placeAt } from '../../services/towns/places';
import { useStatusOf } from './looks';

const KINDS = {
  applications: {
    states: APPLICATION_STATES,
    icon: 'clipboard-outline',
    create: 'Services',
    detail: 'ApplicationDetail',
  },
  complaints: {
    states: COMPLAINT_STATES,
    icon: 'megaphone-outline',
    create: 'NewComplaint',
    detail: 'ComplaintDetail',
  },
} as const;

function FilingCard({
  filing,
  onPress,
}: {
  filing: Filing<FilingKind>;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const statusOf = useStatusOf();
  const isComplaint = 'text' in filing;
  return (
    <RecordCard
      title={
        isComplaint
          ? placeAt(filing.location).name
          : t(`services.names.${filing.serviceType}`)
      }
      status={statusOf(filing.state)}
      facts={[
        filing.sender?.name,
        labels.district(filing.district),
        labels.moment(filing.createdAt),
      ]}
      onPress={onPress}
    >
      {isComplaint && (
        <Text variant="callout" numberOfLines={2}>
          {filing.text}
        </Text>
      )}
    </RecordCard>
  );
}

/** A user's own, or an officer's to deal with. */
function FilingList({ kind }: { kind: FilingKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useUser();
  const statusOf = useStatusOf();
  const districts = useDistrictOptions();
  const [state, setState] = useState<Filing<FilingKind>['state']>();
  const [district, setDistrict] = useState<string>();
  const list = useFilings(kind, { state, district });
  const { states, icon, create, detail } = KINDS[kind];
  const isOfficer = hasRole(user, OFFICERS);
  const action = isOfficer
    ? undefined
    : {
        label: t(`services.new.${kind}`),
        icon: 'add' as const,
        onPress: () => navigation.navigate(create),
      };
  const hint = t(`services.empty.${isOfficer ? 'officer' : kind}`);
  return (
    <ListScreen
      title={t(`services.${kind}`)}
      action={action}
      list={list}
      above={
        <ChipRow>
          {hasRole(user, DIRECTORATE) && (
            <FilterChip
              label={t('common.district')}
              options={districts}
              value={district}
              onChange={setDistrict}
            />
          )}
          {states.map(each => (
            <Chip
              key={each}
              {...statusOf(each)}
              selected={each === state}
              onPress={() => setState(each === state ? undefined : each)}
            />
          ))}
        </ChipRow>
      }
      renderItem={filing => (
        <FilingCard
          filing={filing}
          onPress={() => navigation.navigate(detail, { id: filing.id })}
        />
      )}
      empty={{
        icon,
        action,
        message: state || district ? t('common.noMatches') : hint,
      }}
    />
  );
}

export const ApplicationsScreen = (): ReactElement => (
  <FilingList kind="applications" />
);
export const ComplaintsScreen = (): ReactElement => (
  <FilingList kind="complaints" />
);
