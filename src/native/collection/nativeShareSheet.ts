import Share from 'react-native-share';
import type { ShareSheet } from '../../services/export/ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareContent({ file, message }) {
    const { success } = await Share.open({
      ...(file && { url: file.uri, type: file.mimeType }),
      ...(message !== undefined && { message }),
      failOnCancel: false,
    });
    return success;
  },
};
