import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ListGroup, SegmentedControl, SwitchRow } from '../../components/common';
import type { Settings } from '../../models/Settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeSettings, selectSettings } from '../../store/settings/settingsSlice';
import { spacing } from '../../styles';
import { SensitivityRow } from './SensitivityRow';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

export function ScanningGroup(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const applyChange = (change: Partial<Settings>): unknown => dispatch(changeSettings(change));

  return (
    <ListGroup title="Scanning">
      <SwitchRow
        icon="volume-high"
        title="Sound"
        detail={settings.soundOn && settings.mute ? 'Muted on the Scan screen' : undefined}
        isOn={settings.soundOn}
        onChange={soundOn => applyChange({ soundOn })}
      />
      <SwitchRow
        icon="vibrate"
        title="Vibration"
        isOn={settings.vibrationOn}
        onChange={vibrationOn => applyChange({ vibrationOn })}
      />
      <SensitivityRow
        sensitivity={settings.sensitivity}
        onChange={sensitivity => applyChange({ sensitivity })}
      />
      <View style={styles.unitsRow}>
        <View style={styles.unitsTitle}>
          <Icon name="ruler" size={22} />
          <AppText>Units</AppText>
        </View>
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={settings.units}
          onChange={units => applyChange({ units })}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  unitsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    padding: spacing.sm,
  },
  unitsTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
