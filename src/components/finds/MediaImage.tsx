import { type ReactNode, useState } from 'react';
import { Image, type ImageResizeMode, StyleSheet } from 'react-native';

interface MediaImageProps {
  uri: string | null;
  /** Shown when `uri` is null or does not load. */
  fallback: ReactNode;
  resizeMode?: ImageResizeMode;
  blurRadius?: number;
  /** Without one, the image is decorative. */
  label?: string;
}

function LoadedImage({
  uri,
  fallback,
  resizeMode = 'cover',
  blurRadius,
  label,
}: MediaImageProps & { uri: string }): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return fallback;
  }
  return (
    <Image
      source={{ uri }}
      resizeMode={resizeMode}
      // Android otherwise decodes a camera photo at its full size.
      resizeMethod="resize"
      fadeDuration={0}
      blurRadius={blurRadius}
      alt={label}
      aria-hidden={label === undefined}
      testID="media-image"
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent. The key keeps a recycled list row from showing its previous image or error. */
export function MediaImage({ uri, ...props }: MediaImageProps): ReactNode {
  return uri === null ? props.fallback : <LoadedImage key={uri} uri={uri} {...props} />;
}
