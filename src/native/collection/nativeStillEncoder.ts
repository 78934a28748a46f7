import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { type Image, Images } from 'react-native-nitro-image';
import type { StillEncoder, StillOptions } from '../../services/media/StillEncoder';
import { convertPathToUri, convertUriToPath } from './fileUris';
import { nativeFileStore } from './nativeFileStore';

const JPEG_QUALITY = 85;

/** On Android the image is upright only with patches/react-native-nitro-image. */
async function encodePhoto(uri: string, { fileName, maxSidePx }: StillOptions): Promise<string> {
  const outputPath = `${CachesDirectoryPath}/${fileName}`;
  const image = await Images.loadFromFileAsync(convertUriToPath(uri));
  let resized: Image | undefined;
  try {
    const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
    // Also at scale 1: resizing draws into a new bitmap, which keeps nothing of the file but pixels.
    resized = await image.resizeAsync(
      Math.ceil(image.width * scale),
      Math.ceil(image.height * scale),
    );
    await resized.saveToFileAsync(outputPath, 'jpg', JPEG_QUALITY);
  } finally {
    resized?.dispose();
    image.dispose();
  }
  return convertPathToUri(outputPath);
}

async function encodeVideoFrame(uri: string, options: StillOptions): Promise<string> {
  // iOS reads `url` as a path and ignores the size limits. Android needs a file URI.
  const path = convertUriToPath(uri);
  const frame = await createThumbnail({
    url: Platform.OS === 'ios' ? path : convertPathToUri(path),
    maxWidth: options.maxSidePx,
    maxHeight: options.maxSidePx,
  });
  try {
    return await encodePhoto(frame.path, options);
  } finally {
    await nativeFileStore.deleteTemporaryFile(frame.path);
  }
}

export const nativeStillEncoder: StillEncoder = {
  encodeStill: ({ type, uri }, options) =>
    type === 'photo' ? encodePhoto(uri, options) : encodeVideoFrame(uri, options),
};
