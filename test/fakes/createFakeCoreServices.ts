import type { Position } from '../../src/services/location/LocationSource';
import type { DeviceLocale } from '../../src/services/platform/DeviceLocale';
import { FakeLifecycle } from './FakeLifecycle';
import { FakePermissions } from './FakePermissions';
import { FakeStorage } from './FakeStorage';

export const FOLLY_BEACH_POSITION: Position = { lat: 32.6542, lng: -79.9391, accuracyM: 5 };

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  timeZone: 'America/New_York',
  uses24HourClock: false,
  usesMetricSystem: true,
};

export function createFakeCoreServices() {
  return {
    // Follows Jest's fake timers.
    clock: { getNowMs: () => Date.now() },
    lifecycle: new FakeLifecycle(),
    location: { getCurrentPosition: jest.fn(async () => FOLLY_BEACH_POSITION) },
    permissions: new FakePermissions(),
    storage: new FakeStorage(),
    getLocale: jest.fn(() => TEST_LOCALE),
  };
}
