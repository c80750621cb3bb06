import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Assessment } from '../../types/score.types';
import { SharePropertySheet } from '../share/SharePropertySheet';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { DetailMenu } from './DetailMenu';

interface DetailTopBarProps {
  assessment: Assessment;
  /** The bar is transparent over the cover, and solid with the name once the cover scrolls away. */
  isOverCover: boolean;
}

export function DetailTopBar({ assessment, isOverCover }: DetailTopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const shareSheet = useDisclosure();
  const menu = useDisclosure();
  const { property } = assessment;
  const variant = isOverCover ? 'overlay' : 'tonal';
  return (
    <View
      className={`absolute inset-x-0 top-0 z-10 ${isOverCover ? 'bg-transparent' : 'bg-page'}`}
      style={{ paddingTop: top }}
    >
      {isFocused && isOverCover && <StatusBar barStyle="light-content" />}
      <View className="h-16 flex-row items-center gap-2 px-5">
        <IconButton
          icon="arrow-left"
          variant={variant}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Text variant="cardTitle" numberOfLines={1} className="ml-1 flex-1">
          {isOverCover ? '' : property.name}
        </Text>
        {isOverCover && (
          <IconButton
            icon="share-variant"
            variant={variant}
            label={t('detail.share')}
            onPress={shareSheet.open}
          />
        )}
        <IconButton
          icon="pencil-outline"
          variant={variant}
          label={t('common.edit')}
          onPress={() => navigation.navigate('Edit', { mode: 'existing', propertyId: property.id })}
        />
        <IconButton icon="dots-horizontal" variant={variant} label={t('detail.more')} onPress={menu.open} />
      </View>
      <SharePropertySheet assessment={assessment} isOpen={shareSheet.isOpen} onClose={shareSheet.close} />
      <DetailMenu property={property} isOpen={menu.isOpen} onClose={menu.close} onShare={shareSheet.open} />
    </View>
  );
}
