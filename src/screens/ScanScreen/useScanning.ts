import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { ScanMode } from '../../models/Detection';
import type { DetectorSession, FrameSize, Track } from '../../services/detection';
import type { Camera } from '../../services/scan/Camera';
import type { Scanner } from '../../services/scan/Scanner';
import { describeTrack } from '../../services/scan/scanText';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settingsSlice';

interface ScanningOptions {
  scanner: Scanner;
  camera: Camera | null;
  session: DetectorSession | null;
  mode: ScanMode;
  viewSize: FrameSize;
  onError(error: unknown): void;
}

/** Runs `scanner`, with its alerts, for as long as there is both a camera and a session. */
export function useScanning(options: ScanningOptions): void {
  const { scanner, camera, session, mode, viewSize, onError } = options;
  const { alerts } = useServices();
  const { sensitivity, vibrationOn, soundOn, mute } = useAppSelector(selectSettings);
  const isScanning = camera !== null && session !== null;

  const onAlert = useCallback(
    (track: Track) => {
      if (vibrationOn) {
        alerts.vibrate();
      }
      if (soundOn && !mute) {
        alerts.playChime();
      }
      AccessibilityInfo.announceForAccessibility(describeTrack(track));
    },
    [alerts, mute, soundOn, vibrationOn],
  );

  useEffect(() => {
    if (!isScanning) {
      return undefined;
    }
    const controller = new AbortController();
    const scanOptions = { camera, session, mode, sensitivity, viewSize, onAlert, onError };
    scanner.scan(scanOptions, controller.signal);
    return () => controller.abort();
  }, [camera, isScanning, mode, onAlert, onError, scanner, sensitivity, session, viewSize]);

  // Separate from the scan, so that a change of its options does not alert for known teeth again.
  useEffect(() => {
    if (!isScanning) {
      scanner.clearTracks();
    }
  }, [isScanning, scanner]);
}
