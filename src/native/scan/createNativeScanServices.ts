import type { ScanServices } from '../../services/scan/ScanServices';

export function createNativeScanServices(): ScanServices {
  return {};
}
