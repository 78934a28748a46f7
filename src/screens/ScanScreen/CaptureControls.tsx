import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, IconButton, Touchable } from '../../components/common';
import { useDialogs } from '../../components/modals';
import { colors, radii } from '../../styles';
import { HelpSheet } from './HelpSheet';
import type { Capture } from './useCapture';

const SHUTTER_SIZE = 80;
const SIDE_BUTTON_SIZE = 56;

interface CaptureControlsProps {
  capture: Capture;
  isCameraReady: boolean;
}

export function CaptureControls({ capture, isCameraReady }: CaptureControlsProps): ReactNode {
  const { showSheet } = useDialogs();
  const { recording, isBusy } = capture;
  const isDisabled = isBusy || !isCameraReady;

  if (recording) {
    return (
      <Touchable label="Stop Recording" onPress={() => recording.stop()} style={styles.shutter}>
        <Icon name="stop" size={48} color="error" />
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      <IconButton
        icon="help-circle-outline"
        label="How to find teeth"
        variant="overlay"
        size={SIDE_BUTTON_SIZE}
        isDisabled={isBusy}
        onPress={() => showSheet(close => <HelpSheet onClose={() => close(null)} />)}
      />
      <Touchable
        label="Capture Photo"
        disabled={isDisabled}
        aria-busy={isBusy}
        onPress={() => capture.capturePhoto()}
        style={styles.shutter}
      >
        {isBusy ? (
          <ActivityIndicator color={colors.overlay} />
        ) : (
          <Icon name="camera" size={32} color="overlay" />
        )}
      </Touchable>
      <IconButton
        icon="video"
        label="Record Video"
        variant="overlay"
        size={SIDE_BUTTON_SIZE}
        isDisabled={isDisabled}
        onPress={capture.recordVideo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    pointerEvents: 'box-none',
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 5,
    borderColor: colors.overlay,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 3px ${colors.background}`,
  },
});
