import { parsePermitNumber } from '@mining-permits/contract/permitTerms';
import type { VerifyQuery } from '@mining-permits/contract/schemas/permits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFooter, PlateField, TextField } from '../../components';
import { useAppForm } from '../../hooks/useAppForm';

interface TypedCheckProps {
  by: 'number' | 'vehicle';
  onCheck: (query: VerifyQuery) => Promise<unknown>;
}

export function TypedCheck({ by, onCheck }: TypedCheckProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaults: { typed: '' },
    serverFields: { [by]: 'typed' },
  });
  const onPress = form.submit(({ typed }) => onCheck({ [by]: typed }));
  const field = {
    control: form.control,
    name: 'typed',
    autoFocus: true,
    selectTextOnFocus: true,
    enterKeyHint: 'go',
    onSubmitEditing: onPress,
  } as const;
  return (
    <>
      {by === 'vehicle' ? (
        <PlateField
          {...field}
          label={t('permits.plate')}
          hint={t('verify.plateHint')}
        />
      ) : (
        <TextField
          {...field}
          label={t('permits.number')}
          hint={t('verify.numberHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={40}
          check={typed => !parsePermitNumber(typed) && t('verify.notANumber')}
        />
      )}
      <FormFooter form={form} submit={{ label: t('verify.check'), onPress }} />
    </>
  );
}
