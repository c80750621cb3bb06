import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useNotebook } from '../../hooks/useAppContext';
import type { Property } from '../../types/property.types';
import { PhotoImage } from '../photos/PhotoImage';
import { BuildingArt, type ArtFraming } from '../ui/BuildingArt';

interface PropertyCoverProps {
  property: Property;
  /** Size and corner radius. */
  className: string;
  framing?: ArtFraming;
  /** Drawn over a photo, but not over the drawing. */
  photoOverlay?: ReactNode;
}

/** The first photo, or the building drawing when there is none or its file is missing. */
export function PropertyCover({
  property,
  className,
  framing,
  photoOverlay,
}: PropertyCoverProps): ReactElement {
  const fileName = useNotebook((state) => state.photos[property.id]?.[0]?.fileName);
  const drawing = <BuildingArt floor={property.floor} totalFloors={property.totalFloors} framing={framing} />;
  return (
    <View aria-hidden className={`overflow-hidden bg-panel-start ${className}`}>
      {fileName === undefined ? (
        drawing
      ) : (
        <PhotoImage fileName={fileName} fallback={drawing}>
          {photoOverlay}
        </PhotoImage>
      )}
    </View>
  );
}
