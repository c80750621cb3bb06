import { useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DetailActionBar } from '../components/detail/DetailActionBar';
import { DetailSections } from '../components/detail/DetailSections';
import { DetailTopBar } from '../components/detail/DetailTopBar';
import { PropertyCover } from '../components/property/PropertyCover';
import { useArchivedPropertyFetch } from '../hooks/useArchivedPropertyFetch';
import { useAssessment } from '../hooks/useAssessment';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useRefreshProperty } from '../hooks/useRefreshProperty';
import type { ScreenProps } from '../types/navigation.types';

const COVER_HEIGHT = 216;
/** The offset at which the summary card reaches the top bar. */
const SOLID_BAR_OFFSET = 128;

export function DetailScreen({ route }: ScreenProps<'Detail'>): ReactElement | null {
  const { propertyId } = route.params;
  const assessment = useAssessment(propertyId);
  const pullToRefresh = usePullToRefresh(useRefreshProperty(propertyId));
  const { top } = useSafeAreaInsets();
  const [isOverCover, setIsOverCover] = useState(true);
  useArchivedPropertyFetch(propertyId);
  if (assessment === null) return null;

  return (
    <View className="flex-1 bg-page">
      <DetailTopBar assessment={assessment} isOverCover={isOverCover} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsOverCover(nativeEvent.contentOffset.y < SOLID_BAR_OFFSET)}
        refreshControl={<RefreshControl {...pullToRefresh} progressViewOffset={top} />}
      >
        <View style={{ height: COVER_HEIGHT + top }}>
          <PropertyCover
            property={assessment.property}
            className="flex-1"
            framing="header"
            // Keeps the light status bar readable over a bright photo.
            photoOverlay={<View className="bg-overlay" style={{ height: top }} />}
          />
        </View>
        <DetailSections assessment={assessment} />
      </ScrollView>
      <DetailActionBar property={assessment.property} />
    </View>
  );
}
