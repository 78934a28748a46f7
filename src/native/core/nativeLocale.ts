import { getLocales, getTimeZone, uses24HourClock, usesMetricSystem } from 'react-native-localize';
import type { DeviceLocale } from '../../services/platform/DeviceLocale';

export function getNativeLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0].languageTag,
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
    usesMetricSystem: usesMetricSystem(),
  };
}
