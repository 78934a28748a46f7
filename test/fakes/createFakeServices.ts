import type { Services } from '../../src/services/Services';
import { createFakeBackupServices } from './createFakeBackupServices';
import { createFakeCollectionServices } from './createFakeCollectionServices';
import { createFakePlaceServices } from './createFakePlaceServices';
import { createFakePremiumServices } from './createFakePremiumServices';
import { createFakeReminderServices } from './createFakeReminderServices';
import { createFakeScanServices } from './createFakeScanServices';
import { createFakeTideServices } from './createFakeTideServices';
import { createFakeCoreServices } from './createFakeCoreServices';

export function createFakeServices() {
  const collectionServices = createFakeCollectionServices();
  return {
    ...createFakeCoreServices(),
    ...createFakeBackupServices(collectionServices.files),
    ...collectionServices,
    ...createFakePlaceServices(),
    ...createFakePremiumServices(),
    ...createFakeReminderServices(),
    ...createFakeScanServices(),
    ...createFakeTideServices(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
