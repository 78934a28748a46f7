import { useEffect, useRef, useState } from 'react';
import { showToast } from '../../components/common';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useServices } from '../../hooks/useServices';
import { type CapturedMedia, MAX_VIDEO_DURATION_SEC } from '../../models/CapturedMedia';
import { MAX_MEDIA_COUNT } from '../../models/Find';
import { type DraftMedia, isStoredMedia } from '../../services/finds/writeFind';
import { useMediaSourceMenu } from './useMediaSourceMenu';

export interface DraftMediaList {
  items: DraftMedia[];
  isAdding: boolean;
  addMedia(type: CapturedMedia['type']): void;
  removeMedia(item: DraftMedia): void;
  /** Resolves the items, including those that a picker is still copying. */
  waitForItems(): Promise<DraftMedia[]>;
}

export function getDraftMediaKey(item: DraftMedia): string {
  return isStoredMedia(item) ? item.id : item.uri;
}

/** A recording that a camera stopped at the limit runs a fraction of a second over it. */
function isWithinDurationLimit({ durationSec }: CapturedMedia): boolean {
  return Math.floor(durationSec ?? 0) <= MAX_VIDEO_DURATION_SEC;
}

export function useDraftMedia(initialItems: DraftMedia[]): DraftMediaList {
  const { files, mediaPicker } = useServices();
  const chooseMediaSource = useMediaSourceMenu();
  const adding = useExclusiveTask(useFailureToast("Couldn't add that photo or video."));
  const [items, setItems] = useState(initialItems);
  const latestItems = useRef(items);
  const [temporaryUris] = useState(
    () => new Set(initialItems.flatMap(item => (isStoredMedia(item) ? [] : item.uri))),
  );

  // When the form closes, each capture has been copied into the find or discarded.
  useEffect(
    () => () => temporaryUris.forEach(uri => files.deleteTemporaryFile(uri)),
    [files, temporaryUris],
  );

  function replaceItems(nextItems: DraftMedia[]): void {
    latestItems.current = nextItems;
    setItems(nextItems);
  }

  function appendCaptures(captures: CapturedMedia[]): void {
    captures.forEach(capture => temporaryUris.add(capture.uri));
    // iOS gives a video that is picked twice the same URI.
    const existingKeys = new Set(latestItems.current.map(getDraftMediaKey));
    const newCaptures = captures.filter(capture => !existingKeys.has(capture.uri));
    const nextItems = [...latestItems.current, ...newCaptures.filter(isWithinDurationLimit)];
    replaceItems(nextItems.slice(0, MAX_MEDIA_COUNT));
    if (!newCaptures.every(isWithinDurationLimit)) {
      showToast(
        `Videos can be up to ${MAX_VIDEO_DURATION_SEC} seconds. Trim it, then add it again.`,
      );
    } else if (nextItems.length > MAX_MEDIA_COUNT) {
      showToast(`A find holds ${MAX_MEDIA_COUNT} photos and videos, so the rest were left out.`);
    }
  }

  async function addMedia(type: CapturedMedia['type']): Promise<void> {
    const source = await chooseMediaSource(type);
    if (source === null) {
      return;
    }
    await adding.runTask(async () => {
      const captures =
        source === 'camera'
          ? await mediaPicker.captureMedia(type)
          : await mediaPicker.pickFromLibrary(type, MAX_MEDIA_COUNT - latestItems.current.length);
      appendCaptures(captures);
    });
  }

  return {
    items,
    isAdding: adding.isRunning,
    addMedia,
    removeMedia: item => replaceItems(latestItems.current.filter(other => other !== item)),
    async waitForItems() {
      await adding.waitForTask();
      return latestItems.current;
    },
  };
}
