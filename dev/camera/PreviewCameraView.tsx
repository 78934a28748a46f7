import { type ReactNode, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { CAMERA_FRAME_SIZE, type CameraViewProps } from '../../src/services/scan/Camera';
import { logEvent } from '../controls/previewControls';
import { cameraControl, sceneControl } from './cameraControls';
import { type CameraFeed, drawFeed } from './CameraFeed';
import { createPreviewCamera } from './createPreviewCamera';
import { openFeed } from './openFeed';

const DRAW_INTERVAL_MS = 1000 / 30;

/** Returns the selected scene, which is null while it opens. */
function useFeed(onStateChange: CameraViewProps['onStateChange']): CameraFeed | null {
  const [feed, setFeed] = useState<CameraFeed | null>(null);

  useEffect(() => {
    let opening: Promise<CameraFeed | void> = Promise.resolve();

    function closeFeed(): void {
      opening.then(openedFeed => openedFeed?.close());
    }

    function reopenFeed(): void {
      setFeed(null);
      onStateChange({ status: 'starting' });
      closeFeed();
      const currentOpening = openFeed().catch(error => {
        logEvent(`Could not open the scene: ${error.message}`);
        if (sceneControl.getValue() === 'beach') {
          onStateChange({ status: 'failed', error });
        } else {
          // A failure would unmount this view, and the panel could then open no other scene.
          sceneControl.setValue('beach');
        }
      });
      opening = currentOpening;
      opening.then(openedFeed => opening === currentOpening && setFeed(openedFeed ?? null));
    }

    reopenFeed();
    const unsubscribe = sceneControl.subscribe(reopenFeed);
    return () => {
      unsubscribe();
      closeFeed();
    };
  }, [onStateChange]);

  return feed;
}

export function PreviewCameraView({
  isActive,
  isTorchOn,
  mode,
  onStateChange,
}: CameraViewProps): ReactNode {
  const [canvas, setCanvas] = useState<HTMLCanvasElement | null>(null);
  const condition = useSyncExternalStore(cameraControl.subscribe, cameraControl.getValue);
  const feed = useFeed(onStateChange);
  const latestMode = useRef(mode);
  latestMode.current = mode;

  useEffect(() => {
    if (condition === 'missing' || condition === 'interrupted') {
      onStateChange({ status: condition });
    } else if (condition === 'failing') {
      onStateChange({ status: 'failed', error: new Error('Simulated camera failure') });
    } else if (feed && canvas) {
      const camera = createPreviewCamera(feed, canvas, () => latestMode.current);
      onStateChange({ status: 'ready', camera });
    }
  }, [canvas, condition, feed, onStateChange]);

  useEffect(() => {
    const context = canvas?.getContext('2d', { alpha: false });
    if (!feed || !context || !isActive || condition === 'interrupted') {
      return undefined;
    }
    const timer = setInterval(() => drawFeed(feed, context), DRAW_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canvas, condition, feed, isActive]);

  // Drawing more pixels than the screen shows would only take time from the detector.
  const scale = window.devicePixelRatio > 1 ? 1 : 0.625;
  return (
    <canvas
      ref={setCanvas}
      width={CAMERA_FRAME_SIZE.width * scale}
      height={CAMERA_FRAME_SIZE.height * scale}
      style={{ width: '100%', height: '100%', filter: isTorchOn ? 'brightness(1.2)' : undefined }}
    />
  );
}
