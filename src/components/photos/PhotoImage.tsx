import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useAppContext';

interface PhotoImageProps {
  fileName: string;
  /** Shown when the file is missing or cannot be decoded. */
  fallback: ReactElement;
  /** Decodes every pixel, for zooming. Otherwise Android decodes at the displayed size. */
  isFullResolution?: boolean;
  /** Drawn over the image, but not over `fallback`. */
  children?: ReactNode;
}

/** Fills its parent. */
export function PhotoImage({
  fileName,
  fallback,
  isFullResolution = false,
  children,
}: PhotoImageProps): ReactElement {
  const { photoFiles } = useServices();
  // A name rather than a flag, because FlashList reuses the component for other photos.
  const [failedFileName, setFailedFileName] = useState<string>();
  if (fileName === failedFileName) return fallback;

  return (
    <>
      <Image
        aria-hidden
        testID="photo-image"
        source={{ uri: photoFiles.getUri(fileName) }}
        resizeMode="cover"
        resizeMethod={isFullResolution ? 'none' : 'resize'}
        style={StyleSheet.absoluteFill}
        onError={() => setFailedFileName(fileName)}
      />
      {children}
    </>
  );
}
