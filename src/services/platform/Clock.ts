export interface Clock {
  /** Milliseconds since the Unix epoch. The user can move this clock in either direction. */
  getNowMs(): number;
}
