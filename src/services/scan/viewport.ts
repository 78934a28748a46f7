import type { Box } from '../../models/Detection';
import type { FrameSize } from '../detection';
import { CAMERA_FRAME_SIZE } from './Camera';

interface Rectangle extends FrameSize {
  left: number;
  top: number;
}

/** Returns the smallest centred rectangle, of the frame's aspect ratio, that covers `viewSize`. */
export function computeFrameRectangle(viewSize: FrameSize): Rectangle {
  const scale = Math.max(
    viewSize.width / CAMERA_FRAME_SIZE.width,
    viewSize.height / CAMERA_FRAME_SIZE.height,
  );
  const width = CAMERA_FRAME_SIZE.width * scale;
  const height = CAMERA_FRAME_SIZE.height * scale;
  return { left: (viewSize.width - width) / 2, top: (viewSize.height - height) / 2, width, height };
}

/** Converts `box` from fractions of the frame to the coordinates of a view of `viewSize`. */
export function projectBox(box: Box, viewSize: FrameSize): Rectangle {
  const frame = computeFrameRectangle(viewSize);
  return {
    left: frame.left + box.x * frame.width,
    top: frame.top + box.y * frame.height,
    width: box.w * frame.width,
    height: box.h * frame.height,
  };
}

/** Returns false when the centre of `box` lies in a part of the frame that the view crops away. */
export function isBoxInView(box: Box, viewSize: FrameSize): boolean {
  const { left, top, width, height } = projectBox(box, viewSize);
  const x = left + width / 2;
  const y = top + height / 2;
  return x >= 0 && x <= viewSize.width && y >= 0 && y <= viewSize.height;
}
