import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { BuildingArt } from './BuildingArt';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the building in the round picture. */
  icon?: IconName;
  /** The buttons. */
  children?: ReactNode;
}

/** The empty or failed state of a whole screen. It fills its parent and scrolls. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center px-8 pb-12 pt-4"
    >
      <View className="h-40 w-40 items-center justify-center self-center overflow-hidden rounded-full">
        {icon ? <Gradient /> : <BuildingArt floor={5} totalFloors={8} />}
        {icon && (
          <View>
            <Icon name={icon} size={68} color="panelAccent" />
          </View>
        )}
      </View>
      <Text variant="figure" role="heading" className="mt-6 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" className="mt-2 text-center">
          {message}
        </Text>
      )}
      <View className="mt-7 gap-3">{children}</View>
    </ScrollView>
  );
}
