import type { PremiumServices } from '../../src/services/premium/PremiumServices';

export function createPreviewPremiumServices(): PremiumServices {
  return { crashReporter: { recordError: error => console.warn(error) } };
}
