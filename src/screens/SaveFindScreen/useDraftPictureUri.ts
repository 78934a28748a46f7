import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { type DraftMedia, isStoredMedia } from '../../services/finds/writeFind';
import { createId } from '../../utils/createId';

const POSTER_SIDE_PX = 720;

/** The URI of a picture of `item`. It is null until an unsaved video's first frame is decoded. */
export function useDraftPictureUri(item: DraftMedia): string | null {
  const { files, stillEncoder } = useServices();
  const [posterUri, setPosterUri] = useState<string | null>(null);

  useEffect(() => {
    if (isStoredMedia(item) || item.type === 'photo') {
      return undefined;
    }
    const options = { fileName: `${createId()}.jpg`, maxSidePx: POSTER_SIDE_PX };
    const poster = stillEncoder.encodeStill(item, options).catch(() => null);
    poster.then(setPosterUri);
    return () => {
      poster.then(uri => (uri === null ? undefined : files.deleteTemporaryFile(uri)));
    };
  }, [files, item, stillEncoder]);

  if (!isStoredMedia(item)) {
    return item.type === 'photo' ? item.uri : posterUri;
  }
  const path = item.type === 'photo' ? item.localUri : item.thumbnailUri;
  return path && files.getUri(path);
}
