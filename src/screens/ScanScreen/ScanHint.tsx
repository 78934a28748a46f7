import { type ReactNode, useSyncExternalStore } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText, Icon, ToothMark } from '../../components/common';
import type { CameraState } from '../../services/scan/Camera';
import type { Scanner } from '../../services/scan/Scanner';
import { colors } from '../../styles';
import { OverlayPill } from './OverlayPill';
import type { ScanModeStatus } from './useScanMode';

function Hint({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <OverlayPill>
      {children}
      <AppText variant="control" color="textOnDark" isCentered style={styles.text}>
        {text}
      </AppText>
    </OverlayPill>
  );
}

interface ScanHintProps {
  scanner: Scanner;
  modeStatus: ScanModeStatus;
  cameraStatus: CameraState['status'];
  isDetectorLoading: boolean;
}

/** One line that says what the scanner is doing, or how to hold the phone. */
export function ScanHint({
  scanner,
  modeStatus: { mode, range },
  cameraStatus,
  isDetectorLoading,
}: ScanHintProps): ReactNode {
  const toothCount = useSyncExternalStore(scanner.subscribe, () => scanner.getTracks().length);

  if (cameraStatus === 'interrupted') {
    return (
      <Hint text={'Your phone paused the camera.\nIt will resume by itself.'}>
        <Icon name="pause-circle" size={20} color="accentOnDark" />
      </Hint>
    );
  }
  if (cameraStatus === 'starting' || isDetectorLoading) {
    return (
      <Hint text="Getting the scanner ready…">
        <ActivityIndicator color={colors.secondaryOnDark} />
      </Hint>
    );
  }
  if (toothCount > 0) {
    return (
      <Hint text={`${toothCount} possible ${toothCount === 1 ? 'tooth' : 'teeth'}`}>
        <ToothMark size={18} color="accentOnDark" />
      </Hint>
    );
  }
  return mode === 'basic' ? (
    <Hint text={`Hold within ${range} of the sand.\nSmall teeth need a closer look.`} />
  ) : (
    <Hint text={`Sweep slowly, up to ${range} away.`} />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
