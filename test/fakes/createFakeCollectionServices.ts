export function createFakeCollectionServices() {
  return {};
}
