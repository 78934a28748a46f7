import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type IconName, SeaGradient, StatusView } from '../../components/common';

interface NoticeContent {
  icon?: IconName;
  title: string;
  message: string;
  actionLabel: string;
}

const NOTICES = {
  undetermined: {
    title: 'Scan the sand for teeth',
    message:
      'Toothline uses the camera to spot possible teeth and photograph your finds. No picture is uploaded.',
    actionLabel: 'Continue',
  },
  denied: {
    icon: 'camera-lock-outline',
    title: 'Camera access is off',
    message: 'Toothline needs the camera to scan for teeth. Allow it in Settings, then come back.',
    actionLabel: 'Open Settings',
  },
  missing: {
    icon: 'camera-off-outline',
    title: 'No camera found',
    message: 'Scanning needs a rear camera. Your collection and the tides still work.',
    actionLabel: 'See the tides',
  },
  failed: {
    icon: 'camera-off-outline',
    title: 'The camera stopped',
    message: 'Close any other app that is using the camera, then try again.',
    actionLabel: 'Retry',
  },
} satisfies Record<string, NoticeContent>;

interface CameraNoticeProps {
  reason: keyof typeof NOTICES;
  onAction(): void;
}

/** Takes the place of the feed when there is none, and offers the way forward. */
export function CameraNotice({ reason, onAction }: CameraNoticeProps): ReactNode {
  const { actionLabel, ...status } = NOTICES[reason];
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.container}>
      <SeaGradient />
      <View style={{ height: insets.top }} />
      <StatusView {...status} isOnDark>
        <Button label={actionLabel} variant="onDark" onPress={onAction} />
      </StatusView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
