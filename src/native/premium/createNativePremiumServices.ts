import { ReactNativeLegal } from 'react-native-legal';
import { createAdHost } from '../../components/ads/createAdHost';
import { AdPresenter } from '../../services/ads/AdPresenter';
import { createVastAdProvider } from '../../services/ads/createVastAdProvider';
import type { PremiumServices } from '../../services/premium/PremiumServices';
import { buildConfig } from '../core/buildConfig';
import { createNativeCrashReporter } from './createNativeCrashReporter';
import { NativeAdVideo } from './NativeAdVideo';
import { NativeBilling } from './NativeBilling';

export function createNativePremiumServices(): PremiumServices {
  const { monthlyProductId, yearlyProductId, vastTagUrl } = buildConfig;
  const crashReporter = createNativeCrashReporter();
  const adPresenter = new AdPresenter();
  return {
    billing: new NativeBilling(
      { monthly: monthlyProductId, yearly: yearlyProductId },
      crashReporter,
    ),
    adProvider: createVastAdProvider(vastTagUrl, adPresenter),
    AdHost: createAdHost(adPresenter, NativeAdVideo),
    crashReporter,
    openLicenceList: () => ReactNativeLegal.launchLicenseListScreen('Open-source licences'),
  };
}
