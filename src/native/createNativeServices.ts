import type { Services } from '../services/Services';
import { createNativeBackupServices } from './backup/createNativeBackupServices';
import { createNativeCollectionServices } from './collection/createNativeCollectionServices';
import { createNativePlaceServices } from './places/createNativePlaceServices';
import { createNativePremiumServices } from './premium/createNativePremiumServices';
import { createNativeReminderServices } from './reminders/createNativeReminderServices';
import { createNativeScanServices } from './scan/createNativeScanServices';
import { createNativeTideServices } from './tides/createNativeTideServices';
import { createNativeCoreServices } from './core/createNativeCoreServices';

export function createNativeServices(): Services {
  return {
    ...createNativeCoreServices(),
    ...createNativeBackupServices(),
    ...createNativeCollectionServices(),
    ...createNativePlaceServices(),
    ...createNativePremiumServices(),
    ...createNativeReminderServices(),
    ...createNativeScanServices(),
    ...createNativeTideServices(),
  };
}
