import { Platform } from 'react-native';
import Config from 'react-native-config';

/** Values from `.env` at build time. `.env.example` describes them; each may be absent. */
export const buildConfig = {
  mapsApiKey:
    (Platform.OS === 'ios' ? Config.GOOGLE_MAPS_API_KEY_IOS : Config.GOOGLE_MAPS_API_KEY_ANDROID) ||
    null,
  monthlyProductId: Config.MONTHLY_PRODUCT_ID || 'toothline_premium_monthly',
  yearlyProductId: Config.YEARLY_PRODUCT_ID || 'toothline_premium_yearly',
  vastTagUrl: Config.VAST_TAG_URL || null,
};
