import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/tokens';

const VARIANTS = {
  display: { sizeClass: 'text-30', isTitle: true },
  screenTitle: { sizeClass: 'text-26', isTitle: true },
  figure: { sizeClass: 'text-22', isTitle: true },
  section: { sizeClass: 'text-20', isTitle: true },
  cardTitle: { sizeClass: 'text-17', isTitle: true },
  bodyLarge: { sizeClass: 'text-16', isTitle: false },
  body: { sizeClass: 'text-14', isTitle: false },
  caption: { sizeClass: 'text-12', isTitle: false },
  tag: { sizeClass: 'text-11', isTitle: false },
};

const TONE_CLASSES = {
  heading: 'text-heading',
  body: 'text-body',
  muted: 'text-muted',
  accentText: 'text-accent-text',
  positive: 'text-positive',
  negative: 'text-negative',
  onPrimary: 'text-on-primary',
  onPanel: 'text-on-panel',
  onPanelMuted: 'text-on-panel-muted',
  panelAccent: 'text-panel-accent',
  panelPositive: 'text-panel-positive',
  panelNegative: 'text-panel-negative',
};

export type TextVariant = keyof typeof VARIANTS;
export type TextTone = keyof typeof TONE_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `heading` for bold text and `body` otherwise. */
  tone?: TextTone;
  /** Defaults to true from `cardTitle` upwards. */
  isBold?: boolean;
}

export function Text({
  variant = 'body',
  isBold = VARIANTS[variant].isTitle,
  tone = isBold ? 'heading' : 'body',
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const fontClass = isBold ? 'font-app-bold' : 'font-app-regular';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANTS[variant].sizeClass} ${fontClass} ${TONE_CLASSES[tone]} ${className}`}
      style={[styles.text, style]}
      {...props}
    />
  );
}

// Android otherwise adds Noto Sans JP's large ascent and descent around every text.
const styles = StyleSheet.create({ text: { includeFontPadding: false } });
