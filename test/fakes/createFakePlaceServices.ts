export function createFakePlaceServices() {
  return {};
}
