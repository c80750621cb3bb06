import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { SHADOWS } from '../theme/tokens';
import type { TabParamList } from '../types/navigation.types';

const TABS: { name: keyof TabParamList; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Properties', icon: 'home-city-outline', selectedIcon: 'home-city' },
  { name: 'Compare', icon: 'compare-horizontal', selectedIcon: 'compare-horizontal' },
  { name: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-card bg-card"
      style={[SHADOWS.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
          >
            <View
              className={`h-9 w-9 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-card'}`}
            >
              <Icon name={isSelected ? selectedIcon : icon} color={isSelected ? 'onPrimary' : 'muted'} />
            </View>
            <Text variant="tag" isBold tone={isSelected ? 'heading' : 'muted'}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
