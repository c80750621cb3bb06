import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TitledScreenProps {
  title: string;
  /** `IconButton`s at the right of the title. */
  actions?: ReactNode;
  children: ReactNode;
}

function Page({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}

/** The root screen of a tab, with a large title. */
export function TabScreen({ title, actions, children }: TitledScreenProps): ReactElement {
  return (
    <Page>
      <View className="min-h-16 flex-row items-center gap-2 px-5">
        <Text variant="screenTitle" role="heading" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </Page>
  );
}

/** A pushed screen, with a back button. */
export function StackScreen({ title, actions, children }: TitledScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page>
      <View className="min-h-16 flex-row items-center gap-2 px-5">
        <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
        <Text variant="cardTitle" role="heading" numberOfLines={1} className="ml-1 flex-1">
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </Page>
  );
}

/** A scrolling column of cards with the page padding. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
      <View className="gap-3.5 px-5 pt-1" style={{ paddingBottom: bottom + PAGE_PADDING }}>
        {children}
      </View>
    </ScrollView>
  );
}
