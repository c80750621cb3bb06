import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Tag } from './Tag';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** A tag beside the label, such as "auto". */
  badge?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label, hint and error around any input. */
export function Field({
  label,
  badge,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View className="gap-1.5">
      <View className="min-h-[22px] flex-row flex-wrap items-center gap-x-2 px-0.5">
        <Text isBold tone="muted" className="shrink">
          {label}
        </Text>
        {badge !== undefined && <Tag label={badge} tone="positive" />}
      </View>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="negative" className="px-0.5">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted" className="px-0.5">
          {hint}
        </Text>
      )}
    </View>
  );
}
