import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { PAGE_PADDING } from '../../theme/tokens';
import type { Photo } from '../../types/property.types';
import { Text } from '../ui/Text';
import { PhotoTile } from './PhotoTile';

const CELL_PADDING = 6;

function PhotoCell({ photo, index }: { photo: Photo; index: number }): ReactElement {
  const { formatDate } = useFormatter();
  return (
    <View style={{ padding: CELL_PADDING }}>
      <PhotoTile photo={photo} index={index} />
      <Text
        variant="caption"
        isBold={Boolean(photo.caption)}
        tone={photo.caption ? 'heading' : 'muted'}
        numberOfLines={1}
        className="px-1 pt-1.5"
      >
        {photo.caption || formatDate(photo.createdAt)}
      </Text>
    </View>
  );
}

export function PhotoGrid({ photos }: { photos: Photo[] }): ReactElement {
  return (
    <FlashList
      data={photos}
      numColumns={2}
      keyExtractor={(photo) => photo.id}
      renderItem={({ item, index }) => <PhotoCell photo={item} index={index} />}
      contentContainerStyle={{ paddingHorizontal: PAGE_PADDING - CELL_PADDING, paddingBottom: CELL_PADDING }}
    />
  );
}
