/** Milliseconds since the Unix epoch. It includes `startMs` and excludes `endMs`. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}
