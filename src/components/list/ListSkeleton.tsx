import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const CARD_COUNT = 3;

export function ListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Skeleton label={t('common.loading')}>
      <View className="gap-3.5 px-5 pt-14">
        {range(CARD_COUNT).map((index) => (
          <Card key={index} padding="tight" className="flex-row gap-3.5">
            <SkeletonBlock className="h-24 w-[84px]" />
            <View className="flex-1 justify-center gap-2.5">
              <SkeletonBlock className="h-6 w-3/4" />
              <SkeletonBlock className="h-4 w-full" />
              <SkeletonBlock className="h-4 w-1/2" />
            </View>
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}
