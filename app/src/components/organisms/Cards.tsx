import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, type Tone, tones } from '../../theme';
import { Card } from '../atoms/Card';
import { Icon, type IconName } from '../atoms/Icon';
import { Column, Divider, Row } from '../atoms/Layout';
import { Dot, Pill, type Status, StatusMark } from '../atoms/Marks';
import { Text } from '../atoms/Text';
import { type Figure, Figures } from '../molecules/Figures';

type Facts = (string | null | undefined | false)[];

export const joinFacts = (facts: Facts): string =>
  facts.filter(Boolean).join(' · ');

interface RecordCardProps {
  title: string;
  status: Status;
  /** Follow the status on its line, joined by dots. */
  facts?: Facts;
  figures?: Figure[];
  onPress?: () => void;
  children?: ReactNode;
}

/** A permit, an offer, an order: a name, a status line and three columns. */
export function RecordCard({
  title,
  status,
  facts = [],
  figures,
  onPress,
  children,
}: RecordCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row>
          <Text variant="cardTitle" grow>
            {title}
          </Text>
          <StatusMark {...status} />
        </Row>
        {facts.some(Boolean) && (
          <Text variant="footnote">{joinFacts(facts)}</Text>
        )}
      </Column>
      {figures && <Divider />}
      {figures && <Figures figures={figures} />}
      {children}
    </Card>
  );
}

interface StripeCardProps {
  tone: Tone;
  icon: IconName;
  title: string;
  time?: string;
  /** Stands out above the facts, as a plate must. */
  subject?: string;
  facts: Facts;
  pill?: Status;
  selected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  children?: ReactNode;
}

/** An alert, or anything else that has a severity. */
export function StripeCard({
  tone,
  icon,
  title,
  time,
  subject,
  facts,
  pill,
  selected,
  children,
  ...presses
}: StripeCardProps): ReactElement {
  const { mark, text } = tones[tone];
  return (
    <Card {...presses} tone={selected ? 'accent' : undefined} pad="md" gap="sm">
      <View style={[styles.stripe, { backgroundColor: colors[mark] }]} />
      <Row>
        <Icon name={icon} color={text} />
        <Text variant="cardTitle" grow>
          {title}
        </Text>
        {!!time && <Text variant="status">{time}</Text>}
      </Row>
      <Row>
        {pill && <Pill {...pill} />}
        <Column gap="none" grow>
          {!!subject && <Text variant="screenTitle">{subject}</Text>}
          <Text variant="footnote">{joinFacts(facts)}</Text>
        </Column>
        {presses.onPress && <Icon name="chevron-forward" size="sm" />}
      </Row>
      {children}
    </Card>
  );
}

interface SummaryCardProps {
  label: string;
  figures?: Figure[];
  children?: ReactNode;
}

export function SummaryCard({
  label,
  figures,
  children,
}: SummaryCardProps): ReactElement {
  return (
    <Card pad="none" gap="none">
      <Row style={styles.strip}>
        <View style={styles.tick} />
        <Text variant="status" color="accent">
          {label}
        </Text>
      </Row>
      <Divider />
      <Column pad="md">
        {figures && <Figures figures={figures} large />}
        {children}
      </Column>
    </Card>
  );
}

interface HeroProps {
  title: string;
  status?: Status;
  facts?: Facts;
  children?: ReactNode;
}

/** The card at the top of a detail screen. */
export function Hero({
  title,
  status,
  facts = [],
  children,
}: HeroProps): ReactElement {
  return (
    <Card gap="sm" style={styles.hero}>
      <Row>
        {status && <Dot tone={status.tone} />}
        <Text variant="heading" role="heading" aria-level={2} grow>
          {title}
        </Text>
      </Row>
      <Row wrap>
        {status && <Pill {...status} />}
        <Text variant="callout" color="secondary">
          {joinFacts(facts)}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  stripe: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    width: sizes.stripe,
  },
  strip: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.sunken,
  },
  tick: {
    width: sizes.stripe,
    height: space.md,
    backgroundColor: colors.accent,
  },
  hero: { borderRadius: radii.hero },
});
