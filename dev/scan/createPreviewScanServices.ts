import chimeUrl from '../../assets/sounds/chime.wav?url';
import type { ScanServices } from '../../src/services/scan/ScanServices';
import { PreviewCameraView } from '../camera/PreviewCameraView';
import { logEvent } from '../controls/previewControls';
import { loadPreviewDetector } from './loadPreviewDetector';

export function createPreviewScanServices(): ScanServices {
  return {
    CameraView: PreviewCameraView,
    alerts: {
      vibrate: () => logEvent('Vibration'),
      // A browser always mixes its audio.
      prepareChime() {},
      playChime() {
        logEvent('Chime');
        // A browser refuses to play until the page has been clicked.
        new Audio(chimeUrl).play().catch(() => {});
      },
    },
    loadDetector: loadPreviewDetector,
    setKeepAwake: shouldKeepAwake =>
      logEvent(shouldKeepAwake ? 'The screen stays awake' : 'The screen may sleep'),
  };
}
