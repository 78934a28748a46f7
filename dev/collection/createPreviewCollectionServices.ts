import type { CollectionServices } from '../../src/services/collection/CollectionServices';

export function createPreviewCollectionServices(): CollectionServices {
  return {};
}
