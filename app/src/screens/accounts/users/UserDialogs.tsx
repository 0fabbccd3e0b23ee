import { ROLES } from '@mining-permits/contract/roles';
import type {
  ResetCode,
  UserAction,
  UserDetail,
} from '@mining-permits/contract/schemas/accounts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DistrictField,
  FormSheet,
  SelectField,
  Sheet,
  Text,
} from '../../../components';
import { useResetCode, useUserDecision } from '../../../hooks/api/useUsers';
import { useAppForm } from '../../../hooks/useAppForm';
import { useLabels } from '../../../hooks/useLabels';
import { ActDialog } from '../ActDialog';

const CONFIRMED = [
  'approve',
  'reject',
  'suspend',
  'reinstate',
  'reset_code',
] as const;

interface DialogsProps {
  user: UserDetail;
  onClose: () => void;
}

function RoleSheet({ user, onClose }: DialogsProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const decision = useUserDecision(user.id);
  const form = useAppForm({
    defaults: { role: user.role, district: user.district },
  });
  const onPress = form.submit(async ({ role, district }) => {
    await decision.mutateAsync({
      act: 'role',
      role: role!,
      district: district!,
    });
    onClose();
  });
  return (
    <FormSheet
      visible
      title={t('users.role')}
      message={t('users.roleHelp')}
      form={form}
      submit={{ label: t('common.save'), onPress }}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="role"
        label={t('frame.role')}
        options={ROLES.map(value => ({ value, label: labels.role(value) }))}
      />
      <DistrictField control={form.control} name="district" />
    </FormSheet>
  );
}

export function UserDialogs({
  user,
  asking,
  onClose,
}: DialogsProps & { asking?: UserAction }): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const decision = useUserDecision(user.id);
  const reset = useResetCode();
  const [issued, setIssued] = useState<ResetCode>();
  const forget = (): void => setIssued(undefined);
  return (
    <>
      {CONFIRMED.map(act => {
        const adverse = act === 'reject' || act === 'suspend';
        return (
          <ActDialog
            key={act}
            visible={asking === act}
            label={t(`users.${act}`)}
            message={t(`users.${act}Help`)}
            needsReason={adverse}
            danger={adverse}
            onConfirm={async reason =>
              act === 'reset_code'
                ? setIssued(await reset.mutateAsync(user.id))
                : decision.mutateAsync(
                    adverse
                      ? { act, reason }
                      : { act: 'approve', version: user.version }
                  )
            }
            onClose={onClose}
          />
        );
      })}
      {asking === 'role' && <RoleSheet user={user} onClose={onClose} />}
      {issued && !asking && (
        <Sheet
          visible
          title={t('users.code')}
          onClose={forget}
          footer={<Button label={t('common.done')} onPress={forget} />}
        >
          <Text variant="plate" align="center" selectable testID="reset-code">
            {issued.code}
          </Text>
          <Text variant="callout" color="secondary">
            {t('users.codeHelp', { at: labels.moment(issued.expiresAt) })}
          </Text>
        </Sheet>
      )}
    </>
  );
}
