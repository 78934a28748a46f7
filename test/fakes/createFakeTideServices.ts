import { createFakeTideSource } from './createFakeTideSource';

export function createFakeTideServices() {
  return { tideSource: createFakeTideSource() };
}
