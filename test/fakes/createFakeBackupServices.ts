export function createFakeBackupServices() {
  return {};
}
