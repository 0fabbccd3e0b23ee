import type { TextStyle } from 'react-native';
import type { FontName } from './fontFiles';
import { fontFamily } from './fonts';
import type { ColorName } from './tokens';

interface TypeSpec {
  size: number;
  mono?: true;
  bold?: true;
  caps?: true;
  color?: ColorName;
}

const VARIANTS = {
  display: { size: 28, bold: true },
  title: { size: 22, bold: true },
  heading: { size: 20, bold: true },
  body: { size: 17 },
  bodyStrong: { size: 17, bold: true },
  callout: { size: 15 },
  calloutStrong: { size: 15, bold: true },
  footnote: { size: 13, color: 'secondary' },
  caption: { size: 12, color: 'secondary' },
  verdict: { size: 36, mono: true, bold: true, caps: true },
  plate: { size: 30, mono: true, bold: true },
  figure: { size: 20, mono: true, bold: true },
  screenTitle: { size: 15, mono: true, bold: true, caps: true },
  cardTitle: { size: 13, mono: true, bold: true, caps: true },
  label: { size: 12, mono: true, caps: true, color: 'secondary' },
  value: { size: 13, mono: true },
  status: { size: 11, mono: true, caps: true, color: 'secondary' },
} satisfies Record<string, TypeSpec>;
export type TextVariant = keyof typeof VARIANTS;

const DEVANAGARI = /[\u0900-\u097f]/;
/** Names and units whose letter case is part of their spelling. */
const CASED = /eMM11|eFormC|\d (t|km|ha|h)\b|\/t\b/;
const TRACKING = 0.5;
/** Devanagari's stacked marks blur below this size. */
const SMALLEST_HINDI = 13;

export const defaultColor = (variant: TextVariant): ColorName =>
  (VARIANTS[variant] as TypeSpec).color ?? 'primary';

/** The face follows the text, since a Hindi name can be on any screen. */
export function typeStyle(variant: TextVariant, text: string): TextStyle {
  const { size, mono, bold, caps }: TypeSpec = VARIANTS[variant];
  const hindi = DEVANAGARI.test(text);
  // The mono face has no rupee sign.
  const face = hindi ? 'hindi' : mono && !text.includes('₹') ? 'mono' : 'sans';
  const name: FontName = bold ? `${face}Bold` : face;
  const fontSize = hindi ? Math.max(size, SMALLEST_HINDI) : size;
  return {
    fontFamily: fontFamily(name),
    fontSize,
    lineHeight: Math.round(fontSize * (hindi ? 1.55 : 1.35)),
    letterSpacing: face === 'mono' ? TRACKING : 0,
    textTransform: caps && !hindi && !CASED.test(text) ? 'uppercase' : 'none',
  };
}
