/** The tinted surfaces of tags, notices and icon tiles. */
export const TONES = {
  neutral: { backgroundClass: 'bg-field', foreground: 'muted' },
  accent: { backgroundClass: 'bg-accent-soft', foreground: 'accentText' },
  positive: { backgroundClass: 'bg-positive-soft', foreground: 'positive' },
  negative: { backgroundClass: 'bg-negative-soft', foreground: 'negative' },
} as const;

export type Tone = keyof typeof TONES;
