import type { Services } from '../src/services/Services';
import { createPreviewBackupServices } from './backup/createPreviewBackupServices';
import { createPreviewCollectionServices } from './collection/createPreviewCollectionServices';
import { createPreviewPlaceServices } from './places/createPreviewPlaceServices';
import { createPreviewPremiumServices } from './premium/createPreviewPremiumServices';
import { createPreviewReminderServices } from './reminders/createPreviewReminderServices';
import { createPreviewScanServices } from './scan/createPreviewScanServices';
import { createPreviewTideServices } from './tides/createPreviewTideServices';
import { createPreviewCoreServices } from './core/createPreviewCoreServices';

export function createPreviewServices(): Services {
  return {
    ...createPreviewCoreServices(),
    ...createPreviewBackupServices(),
    ...createPreviewCollectionServices(),
    ...createPreviewPlaceServices(),
    ...createPreviewPremiumServices(),
    ...createPreviewReminderServices(),
    ...createPreviewScanServices(),
    ...createPreviewTideServices(),
  };
}
