import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { colors, space } from '../../theme';
import { Icon, type IconName } from '../atoms/Icon';
import { inputFrame } from '../atoms/Input';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface PickerButtonProps {
  label: string;
  /** The choice so far, in words. */
  value: string | null | undefined;
  icon?: IconName;
  invalid?: boolean;
  onPress: () => void;
  /** Its field's, so that the form can bring an error into view. */
  ref?: Ref<View>;
}

/** Looks like an input, and opens whatever picks the value. */
export function PickerButton({
  label,
  value,
  icon = 'chevron-down',
  invalid,
  onPress,
  ref,
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const shown = value || t('form.choose');
  return (
    <Touchable
      ref={ref}
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      style={[
        inputFrame,
        { paddingVertical: space.sm },
        invalid && { borderColor: colors.dangerMark },
      ]}
    >
      <Text color={value ? 'primary' : 'tertiary'} grow>
        {shown}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}
