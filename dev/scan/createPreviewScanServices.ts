import type { ScanServices } from '../../src/services/scan/ScanServices';

export function createPreviewScanServices(): ScanServices {
  return {};
}
