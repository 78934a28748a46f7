import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { ZipPicker } from '../../services/backup/ZipPicker';

/** Cloud drives keep the type that the uploading computer gave a zip. */
const OTHER_ANDROID_TYPES = ['application/x-zip-compressed', 'application/octet-stream'];

export const nativeZipPicker: ZipPicker = {
  async pickZip() {
    const isAndroid = Platform.OS === 'android';
    const type = isAndroid ? [types.zip, ...OTHER_ANDROID_TYPES] : [types.zip];
    try {
      const [{ uri, size }] = await pick({ mode: 'import', type });
      return { uri, importBytes: isAndroid ? (size ?? 0) : 0 };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
