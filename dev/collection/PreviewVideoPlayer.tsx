import type { CSSProperties, ReactNode } from 'react';
import type { VideoPlayerProps } from '../../src/services/collection/CollectionServices';

const style: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

export function PreviewVideoPlayer({ uri, onEnd, onError }: VideoPlayerProps): ReactNode {
  return <video src={uri} autoPlay onEnded={onEnd} onError={onError} style={style} />;
}
