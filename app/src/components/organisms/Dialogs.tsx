import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type FormStatus, useAppForm } from '../../hooks/useAppForm';
import type { Action } from '../atoms/Button';
import { Text } from '../atoms/Text';
import { FormFooter } from '../form/FormFooter';
import { TextField } from '../form/TextField';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends SheetProps {
  form: FormStatus;
  submit: Action;
  message?: string;
}

/** A few fields and one button, over the screen. */
export function FormSheet({
  form,
  submit,
  message,
  children,
  ...sheet
}: FormSheetProps): ReactElement {
  return (
    <Sheet {...sheet} footer={<FormFooter form={form} submit={submit} />}>
      {!!message && (
        <Text variant="callout" color="secondary">
          {message}
        </Text>
      )}
      {children}
    </Sheet>
  );
}

interface DialogProps<Answer> extends SheetProps {
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  /** The dialog closes when this resolves, and shows what it throws. */
  onConfirm: (answer: Answer) => unknown;
}

interface ReasonDialogProps extends DialogProps<string> {
  /** "Reason" unless given. */
  fieldLabel?: string;
  optional?: boolean;
}

const MAX_REASON_LENGTH = 500;

function Dialog({
  confirmLabel,
  danger,
  onConfirm,
  fieldLabel,
  optional,
  children,
  ...sheet
}: ReasonDialogProps): ReactElement {
  const form = useAppForm({
    defaults: { reason: '' },
    serverFields: { note: 'reason', remarks: 'reason' },
  });
  const onPress = form.submit(async ({ reason }) => {
    await onConfirm(reason.trim());
    form.reset();
    sheet.onClose();
  });
  const variant = danger ? 'danger' : 'primary';
  return (
    <FormSheet
      {...sheet}
      form={form}
      submit={{ label: confirmLabel, variant, onPress }}
    >
      {children}
      {!!fieldLabel && (
        <TextField
          control={form.control}
          name="reason"
          label={fieldLabel}
          optional={optional}
          maxLength={MAX_REASON_LENGTH}
          multiline
        />
      )}
    </FormSheet>
  );
}

export function ConfirmDialog(props: DialogProps<void>): ReactElement | null {
  return props.visible ? (
    <Dialog {...props} onConfirm={() => props.onConfirm()} />
  ) : null;
}

/** Stays mounted, so that a stray tap outside it loses nothing typed. */
export function ReasonDialog(props: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  return <Dialog fieldLabel={t('common.reason')} {...props} />;
}
