import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useNotebook, useServices } from '../../hooks/useAppContext';
import type { Property } from '../../types/property.types';
import { BuildingArt, type ArtFraming } from '../ui/BuildingArt';

interface PropertyCoverProps {
  property: Property;
  /** Size and corner radius. */
  className: string;
  framing?: ArtFraming;
}

/** The first photo, or the building drawing when there is none or its file is missing. */
export function PropertyCover({ property, className, framing }: PropertyCoverProps): ReactElement {
  const { photoFiles } = useServices();
  const fileName = useNotebook((state) => state.photos[property.id]?.[0]?.fileName);
  const [failedFileName, setFailedFileName] = useState<string>();
  return (
    <View aria-hidden className={`overflow-hidden bg-panel-start ${className}`}>
      {fileName === undefined || fileName === failedFileName ? (
        <BuildingArt floor={property.floor} totalFloors={property.totalFloors} framing={framing} />
      ) : (
        <Image
          source={{ uri: photoFiles.getUri(fileName) }}
          resizeMode="cover"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedFileName(fileName)}
        />
      )}
    </View>
  );
}
