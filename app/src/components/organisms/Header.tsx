import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme';
import type { Action } from '../atoms/Button';
import { Column, Divider, Row } from '../atoms/Layout';
import { type Status, StatusMark } from '../atoms/Marks';
import { Text } from '../atoms/Text';
import { TextButton } from '../atoms/TextButton';

export interface HeaderProps {
  title: string;
  /** Under the title of a pushed screen. */
  subtitle?: string;
  /** The live phrase of a tab's own screen, such as "3 high". */
  status?: Status;
  action?: Action;
}

/** A tab's header at the root of a stack, and a pushed one above it. */
export function Header({
  title,
  subtitle,
  status,
  action,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const pushed = useNavigationState(state => state.routes[0]?.key !== key);
  const heading = (
    <Text
      variant="screenTitle"
      role="heading"
      aria-level={1}
      align={pushed ? 'center' : 'left'}
      grow={!pushed}
      numberOfLines={2}
    >
      {title}
    </Text>
  );

  if (!pushed) {
    return (
      <Row gap="md" style={styles.bar}>
        {heading}
        {status && <StatusMark {...status} />}
        {action && <TextButton {...action} />}
      </Row>
    );
  }
  return (
    <>
      <Row style={styles.bar}>
        <Row style={[styles.side, styles.back]}>
          <TextButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        </Row>
        <Column gap="none" align="center" style={styles.middle}>
          {heading}
          {!!subtitle && (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          {status && <StatusMark {...status} />}
        </Column>
        <Row justify="flex-end" style={[styles.side, !action && styles.blank]}>
          {action && <TextButton {...action} />}
        </Row>
      </Row>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.bar, paddingHorizontal: space.lg },
  side: { minWidth: sizes.bar },
  blank: { width: sizes.bar },
  back: { marginLeft: -space.xs },
  middle: { flex: 1 },
});
