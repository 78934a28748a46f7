import type { TideSource } from './TideSource';

export interface TideServices {
  tideSource: TideSource;
}
