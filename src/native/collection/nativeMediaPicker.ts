import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { type CapturedMedia, MAX_VIDEO_DURATION_SEC } from '../../models/CapturedMedia';
import type { MediaPicker } from '../../services/media/MediaPicker';

/** The picker reports failures in its response, and a cancellation as one without assets. */
function readResponse(type: CapturedMedia['type'], response: ImagePickerResponse): CapturedMedia[] {
  if (response.errorCode !== undefined) {
    throw new Error(`Image picker failed with code "${response.errorCode}"`);
  }
  return (response.assets ?? []).map(asset => {
    // iOS returns a null entry for an item that it could not download from iCloud.
    if (!asset?.uri) {
      throw new Error('Image picker returned an asset without a uri');
    }
    return {
      type,
      uri: asset.uri,
      // Android reports -1 for an image that it cannot decode.
      width: Math.max(0, asset.width ?? 0),
      height: Math.max(0, asset.height ?? 0),
      durationSec: type === 'video' ? (asset.duration ?? null) : null,
      takenAtMs: asset.timestamp ? parseISO(asset.timestamp).getTime() : undefined,
    };
  });
}

export const nativeMediaPicker: MediaPicker = {
  async captureMedia(type) {
    const response = await launchCamera({
      mediaType: type,
      durationLimit: MAX_VIDEO_DURATION_SEC,
      presentationStyle: 'fullScreen',
    });
    return readResponse(type, response);
  },

  async pickFromLibrary(type, maxCount) {
    const response = await launchImageLibrary({
      mediaType: type,
      selectionLimit: maxCount,
      // JPEG and H.264 instead of HEIC and HEVC, so that a backup also opens on Android.
      assetRepresentationMode: 'compatible',
      // Adds `timestamp`. On iOS it would ask for access to the whole photo library.
      includeExtra: Platform.OS === 'android',
    });
    return readResponse(type, response);
  },
};
