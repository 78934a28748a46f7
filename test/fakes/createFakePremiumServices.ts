export function createFakePremiumServices() {
  return { crashReporter: { recordError: jest.fn() } };
}
