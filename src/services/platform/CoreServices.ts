import type { LocationSource } from '../location/LocationSource';
import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Lifecycle } from './Lifecycle';
import type { Permissions } from './Permissions';

export interface CoreServices {
  clock: Clock;
  lifecycle: Lifecycle;
  location: LocationSource;
  permissions: Permissions;
  storage: KeyValueStorage;
  getLocale(): DeviceLocale;
}
