import type { CollectionServices } from '../../services/collection/CollectionServices';

export function createNativeCollectionServices(): CollectionServices {
  return {};
}
