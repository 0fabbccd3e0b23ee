import type { KeyedCheckpoint } from '@mining-permits/contract/schemas/gates';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, SummaryCard, Text } from '../../../components';
import { showToast } from '../../../services/toast';
import { useAppSelector } from '../../../store';

/** A whole screen rather than a sheet, which a stray tap would close. */
export function GateKey({
  gate,
  onDone,
}: {
  gate: KeyedCheckpoint;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  // In a browser the setting is blank: the server is the page's own.
  const server =
    useAppSelector(state => state.settings.serverUrl) || location.origin;
  const copy = async (): Promise<void> => {
    if (await setStringAsync(gate.key)) showToast(t('gates.key.copied'));
    else showToast(t('common.failed'), 'danger');
  };
  return (
    <Screen
      title={t('gates.key.title')}
      subtitle={gate.name}
      footer={<Button label={t('gates.key.saved')} onPress={onDone} />}
    >
      <Notice tone="caution" message={t('gates.key.once')} />
      <SummaryCard label={t('gates.key.title')}>
        <Text variant="value" selectable>
          {gate.key}
        </Text>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('gates.key.copy')}
          onPress={() => void copy()}
        />
      </SummaryCard>
      <SummaryCard label={t('gates.key.address')}>
        <Text variant="value" selectable>
          {`${server}/api/checkpoint-events`}
        </Text>
      </SummaryCard>
    </Screen>
  );
}
