import { type CSSProperties, type ReactNode, useEffect, useRef } from 'react';
import type { VideoPlayerProps } from '../../src/services/collection/CollectionServices';

const style: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

export function PreviewVideoPlayer({ uri, isPaused, onEnd, onError }: VideoPlayerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // A pause rejects a pending play. Real failures arrive through onError.
      videoRef.current?.play().catch(() => undefined);
    }
  }, [isPaused]);

  return <video ref={videoRef} src={uri} onEnded={onEnd} onError={onError} style={style} />;
}
