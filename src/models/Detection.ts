/** A rectangle in fractions of the frame's width and height; `x` and `y` are its top-left corner. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** A tooth in one frame. Detections are never stored. */
export interface Detection {
  box: Box;
  /** From 0 to 1. */
  confidence: number;
  estDistanceM: number;
}

export type ScanMode = 'basic' | 'premium';
