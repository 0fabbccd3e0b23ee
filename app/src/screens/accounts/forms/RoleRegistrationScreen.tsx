import {
  hasRole,
  SELF_ROLES,
  TRADE_ROLES,
} from '@mining-permits/contract/roles';
import type { UserDetail } from '@mining-permits/contract/schemas/accounts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DistrictField,
  FormScreen,
  NameField,
  Notice,
  Row,
  SelectField,
  SignOutButton,
  Text,
  useLanguageAction,
} from '../../../components';
import { useUser } from '../../../hooks/api/useSession';
import { useRegistration, useUserDetail } from '../../../hooks/api/useUsers';
import { useAppForm } from '../../../hooks/useAppForm';
import { useLabels } from '../../../hooks/useLabels';
import { useAppNavigation } from '../../../navigation/params';
import {
  BLANK,
  type Details,
  papersOf,
  registrationBody,
  SERVER_FIELDS,
  siteDetails,
  vehicleDetails,
} from './details';
import { LetterFields, SiteFields, VehicleFields } from './fields';
import { WithRecord } from './WithRecord';

const draft = 'role-registration';

/** What a refused registration held, so that only its fault needs retyping. */
function sentBefore(user: UserDetail): Partial<Details> {
  const [site] = [...user.leases, ...user.stockyards];
  const [vehicle] = user.vehicles;
  const [paper] = user.documents;
  return {
    role: SELF_ROLES.find(role => role === user.role) ?? null,
    name: user.name ?? '',
    district: user.district,
    ...(paper && { number: paper.number, papers: papersOf(paper) }),
    ...(site && siteDetails(site)),
    ...(vehicle && vehicleDetails(vehicle)),
  };
}

function RegistrationForm({ earlier }: { earlier?: UserDetail }): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useAppNavigation();
  const { mobile, statusReason } = useUser();
  const registration = useRegistration(draft);
  const form = useAppForm<Details>({
    defaults: { ...BLANK, ...(earlier && sentBefore(earlier)) },
    serverFields: SERVER_FIELDS,
    draft,
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const onPress = form.submit(async details => {
    const { status } = await registration.mutateAsync(
      registrationBody(details)
    );
    if (earlier && status === 'pending') navigation.goBack();
  });
  return (
    <FormScreen
      title={t('users.register.title')}
      action={useLanguageAction()}
      form={form}
      submit={{ label: t('users.register.submit'), onPress }}
    >
      {!!statusReason && (
        <Notice
          tone="danger"
          title={t('gate.refused')}
          message={statusReason}
        />
      )}
      <Row gap="md">
        <Text variant="footnote" grow>
          {t('users.register.mobile', { mobile })}
        </Text>
        {!earlier && <SignOutButton quiet />}
      </Row>
      <SelectField
        control={control}
        name="role"
        label={t('users.register.role')}
        hint={
          hasRole({ role }, TRADE_ROLES)
            ? t('users.register.reviewed')
            : undefined
        }
        options={SELF_ROLES.map(value => ({
          value,
          label: labels.role(value),
          detail: t(`users.register.roles.${value}`),
        }))}
      />
      <NameField control={control} name="name" />
      <DistrictField control={control} name="district" />
      {role === 'lessee' && <SiteFields control={control} kind="lease" />}
      {role === 'stockist' && <SiteFields control={control} kind="stockyard" />}
      {role === 'transporter' && <VehicleFields control={control} />}
      {role === 'department' && <LetterFields control={control} />}
    </FormScreen>
  );
}

function SecondTry({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <WithRecord title={t('users.register.title')} query={useUserDetail(id)}>
      {earlier => <RegistrationForm earlier={earlier} />}
    </WithRecord>
  );
}

export function RoleRegistrationScreen(): ReactElement {
  const { id, role } = useUser();
  return role ? <SecondTry id={id} /> : <RegistrationForm />;
}
