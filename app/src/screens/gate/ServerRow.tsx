import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { FormSheet, Group, GroupRow, TextField } from '../../components';
import { useAppForm } from '../../hooks/useAppForm';
import { changeSettings } from '../../services/settings';
import { useAppSelector } from '../../store';
import { serverAddress } from '../../utils/serverAddress';

/** On phones only: a browser talks to the server that it was loaded from. */
export function ServerRow(): ReactElement | null {
  const { t } = useTranslation();
  const serverUrl = useAppSelector(state => state.settings.serverUrl);
  const [editing, setEditing] = useState(false);
  const form = useAppForm({ defaults: { address: serverUrl } });
  if (Platform.OS === 'web') return null;

  const save = form.submit(async ({ address }) => {
    await changeSettings({ serverUrl: serverAddress(address) ?? serverUrl });
    setEditing(false);
  });
  return (
    <>
      <Group>
        <GroupRow
          icon="server-outline"
          tone={serverUrl ? 'neutral' : 'caution'}
          title={t('gate.server.label')}
          subtitle={serverUrl || t('gate.server.unset')}
          onPress={() => setEditing(true)}
        />
      </Group>
      <FormSheet
        visible={editing}
        title={t('gate.server.label')}
        form={form}
        submit={{ label: t('common.save'), onPress: save }}
        onClose={() => setEditing(false)}
      >
        <TextField
          control={form.control}
          name="address"
          label={t('gate.server.label')}
          hint={t('gate.server.hint')}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={200}
          check={typed => !serverAddress(typed) && t('gate.server.invalid')}
        />
      </FormSheet>
    </>
  );
}
