import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../i18n/formatNumber';

export interface LimitedText {
  text: string;
  setText: (text: string) => void;
  trimmedText: string;
  hasChanges: boolean;
  /** Set while `text` is longer than `maxLength`. */
  error: string | undefined;
}

/** A draft that may exceed `maxLength`, because TextInput's own `maxLength` truncates a paste silently. */
export function useLimitedText(savedText: string, maxLength: number): LimitedText {
  const { t } = useTranslation();
  const [text, setText] = useState(savedText);
  const trimmedText = text.trim();
  return {
    text,
    setText,
    trimmedText,
    hasChanges: trimmedText !== savedText.trim(),
    error:
      text.length > maxLength ? t('notes.counter.error', { maxLength: formatNumber(maxLength) }) : undefined,
  };
}
