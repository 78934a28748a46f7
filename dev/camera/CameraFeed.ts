/** A picture and the rectangle of it, in its own pixels, that the camera sees. */
interface FeedView {
  source: CanvasImageSource;
  left: number;
  top: number;
  width: number;
  height: number;
}

/** What the preview's camera is pointed at. */
export interface CameraFeed {
  /** The rectangle has the aspect ratio of CAMERA_FRAME_SIZE. */
  getView(): FeedView;
  close(): void;
}

/** Fills the canvas of `context` with the current view of `feed`. */
export function drawFeed(
  feed: CameraFeed,
  context: CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D,
): void {
  const { source, left, top, width, height } = feed.getView();
  const { canvas } = context;
  // The default quality aliases when it shrinks the beach to a third.
  context.imageSmoothingQuality = 'medium';
  context.drawImage(source, left, top, width, height, 0, 0, canvas.width, canvas.height);
}
