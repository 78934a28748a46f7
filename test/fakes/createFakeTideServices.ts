export function createFakeTideServices() {
  return {};
}
