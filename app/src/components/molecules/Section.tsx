import type { ReactElement, ReactNode } from 'react';
import { sizes } from '../../theme';
import type { Action } from '../atoms/Button';
import { Column, Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';
import { TextButton } from '../atoms/TextButton';

interface SectionProps {
  title: string;
  action?: Action;
  children: ReactNode;
}

/** A heading over cards, with a link such as "See all". */
export function Section({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <Column gap="xs">
      <Row style={{ minHeight: sizes.touch }}>
        <Text variant="bodyStrong" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}
