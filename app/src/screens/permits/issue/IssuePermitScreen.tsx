import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FormScreen,
  Loaded,
  Notice,
  Screen,
} from '../../../components';
import { useBalances, useSources } from '../../../hooks/api/useStock';
import { type ScreenProps, useAppNavigation } from '../../../navigation/params';
import { QuantityField, VehicleFields } from './LoadFields';
import { ReceiverField } from './ReceiverField';
import { SourceFields } from './SourceFields';
import { OptionalFields, TripFields } from './TripFields';
import { type IssueChoices, useIssueForm } from './useIssueForm';

function IssueFormScreen({
  another,
  ...choices
}: IssueChoices & { another: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const issue = useIssueForm(choices, ({ id }) =>
    navigation.replace('PermitDetail', { id })
  );
  const { form, values } = issue;
  return (
    <FormScreen
      title={t('issue.title')}
      form={{ ...form, restored: form.restored && !another }}
      submit={{ label: t('issue.short'), icon: 'qr-code', onPress: issue.send }}
    >
      {!!values.unanswered && !form.busy && (
        <Notice
          tone="caution"
          message={t('issue.unanswered', { plate: values.unanswered })}
        />
      )}
      <SourceFields {...issue} />
      <VehicleFields {...issue} autoFocus={another} />
      <QuantityField {...issue} />
      <TripFields {...issue} />
      <ReceiverField {...issue} />
      <OptionalFields {...issue} />
    </FormScreen>
  );
}

export function IssuePermitScreen({
  route,
}: ScreenProps<'IssuePermit'>): ReactElement {
  const { t } = useTranslation();
  const sources = useSources();
  const balances = useBalances();
  const [first, ...others] = sources.data ?? [];
  if (first && balances.data) {
    return (
      <IssueFormScreen
        sources={[first, ...others]}
        balances={balances.data}
        another={!!route.params?.another}
      />
    );
  }
  const query = {
    data: balances.data && sources.data,
    error: sources.error ?? balances.error,
    refetch: () => Promise.all([sources.refetch(), balances.refetch()]),
  };
  return (
    <Screen title={t('issue.title')}>
      <Loaded query={query} skeletonCards={3}>
        {() => <EmptyState icon="map-outline" message={t('issue.noSource')} />}
      </Loaded>
    </Screen>
  );
}
