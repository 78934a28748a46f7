import type { CoreServices } from '../../src/services/platform/CoreServices';
import type { DeviceLocale } from '../../src/services/platform/DeviceLocale';
import { previewClock } from './previewClock';
import { previewLifecycle } from './previewLifecycle';
import { previewLocation } from './previewLocation';
import { previewPermissions } from './previewPermissions';
import { previewStorage } from './previewStorage';

function getBrowserLocale(): DeviceLocale {
  const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: locale,
    timeZone,
    uses24HourClock: !hour12,
    usesMetricSystem: !locale.endsWith('-US'),
  };
}

export function createPreviewCoreServices(): CoreServices {
  return {
    clock: previewClock,
    lifecycle: previewLifecycle,
    location: previewLocation,
    permissions: previewPermissions,
    storage: previewStorage,
    getLocale: getBrowserLocale,
  };
}
