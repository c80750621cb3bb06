import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A link, tag or date at the right of the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <Text variant="section" role="heading">
          {title}
        </Text>
        {accessory}
      </View>
      <View className="gap-3.5 pt-1">{children}</View>
    </View>
  );
}
