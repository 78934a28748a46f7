import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { ScanServices } from '../../services/scan/ScanServices';
import { loadNativeDetector } from './loadNativeDetector';
import { nativeAlerts } from './nativeAlerts';
import { NativeCameraView } from './NativeCameraView';

export function createNativeScanServices(): ScanServices {
  return {
    CameraView: NativeCameraView,
    alerts: nativeAlerts,
    loadDetector: loadNativeDetector,
    setKeepAwake: shouldKeepAwake =>
      shouldKeepAwake ? activateKeepAwake() : deactivateKeepAwake(),
  };
}
