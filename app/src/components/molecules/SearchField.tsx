import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../atoms/Icon';
import { Input, InputButton, type InputProps } from '../atoms/Input';

interface SearchFieldProps extends Omit<InputProps, 'aria-label'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  ...rest
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={60}
      before={<Icon name="search" />}
      after={
        rest.value !== '' && (
          <InputButton
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => rest.onChangeText('')}
          />
        )
      }
      {...rest}
    />
  );
}
