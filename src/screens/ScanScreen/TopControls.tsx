import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, showToast, Touchable } from '../../components/common';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeSettings, selectSettings } from '../../store/settings/settingsSlice';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles';
import { ModeBadge } from './ModeBadge';
import { RecordingTimer } from './RecordingTimer';
import type { Capture } from './useCapture';
import type { ScanModeStatus } from './useScanMode';

function GoWideButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      label="Go wide"
      accessibilityHint="Opens Unlock Premium"
      onPress={() => navigation.navigate('UnlockPremium', { reason: 'range' })}
      style={styles.goWide}
    >
      <Icon name="crown" size={20} color="accentText" />
      <AppText variant="control" color="primaryDark">
        Go wide
      </AppText>
    </Touchable>
  );
}

function MuteButton(): ReactNode {
  const dispatch = useAppDispatch();
  const { mute, soundOn } = useAppSelector(selectSettings);
  const isSilent = mute || !soundOn;
  return (
    <IconButton
      icon={isSilent ? 'volume-off' : 'volume-high'}
      label="Mute"
      variant={isSilent ? 'active' : 'overlay'}
      isOn={isSilent}
      onPress={() =>
        soundOn
          ? dispatch(changeSettings({ mute: !mute }))
          : showToast('Sound is off. Turn it on in Settings.')
      }
    />
  );
}

interface TopControlsProps {
  modeStatus: ScanModeStatus;
  capture: Capture;
  hasTorch: boolean;
  isTorchOn: boolean;
  onToggleTorch(): void;
}

export function TopControls({
  modeStatus,
  capture,
  hasTorch,
  isTorchOn,
  onToggleTorch,
}: TopControlsProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.mode}>
        <ModeBadge {...modeStatus} />
        {modeStatus.mode === 'basic' && !capture.isBusy && <GoWideButton />}
        {capture.recording && <RecordingTimer />}
      </View>
      <View style={styles.switches}>
        {hasTorch && (
          <IconButton
            icon="flashlight"
            label="Torch"
            variant={isTorchOn ? 'active' : 'overlay'}
            isOn={isTorchOn}
            onPress={onToggleTorch}
          />
        )}
        <MuteButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  mode: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  // The switches stack when the badge leaves no room for two.
  switches: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  goWide: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
});
