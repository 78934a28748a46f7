// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { CoreServices } from '../../services/platform/CoreServices';
import { nativeLifecycle } from './nativeLifecycle';
import { getNativeLocale } from './nativeLocale';
import { nativeLocation } from './nativeLocation';
import { createNativePermissions } from './nativePermissions';

const DATABASE_NAME = 'toothline';

export function createNativeCoreServices(): CoreServices {
  return {
    clock: { getNowMs: Date.now },
    lifecycle: nativeLifecycle,
    location: nativeLocation,
    permissions: createNativePermissions(),
    storage: createAsyncStorage(DATABASE_NAME),
    getLocale: getNativeLocale,
  };
}
