export function createFakeScanServices() {
  return {};
}
