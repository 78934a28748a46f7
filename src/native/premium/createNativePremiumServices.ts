import type { PremiumServices } from '../../services/premium/PremiumServices';

export function createNativePremiumServices(): PremiumServices {
  return { crashReporter: { recordError: error => console.warn(error) } };
}
