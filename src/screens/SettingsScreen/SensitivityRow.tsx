import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { MAX_SENSITIVITY, MIN_SENSITIVITY } from '../../models/Settings';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles';

const STEP_PERCENT = 5;

interface SensitivityRowProps {
  sensitivity: number;
  onChange(sensitivity: number): void;
}

export function SensitivityRow({ sensitivity, onChange }: SensitivityRowProps): ReactNode {
  const { formatNumber } = useFormatter();
  const valueText = `Alert at ${formatNumber(sensitivity, { style: 'percent' })}`;
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Icon name="tune-variant" size={22} />
        <View style={styles.titles}>
          <AppText>Sensitivity</AppText>
          <AppText variant="bodyStrong" isTabular>
            {valueText}
          </AppText>
        </View>
      </View>
      {/* Whole percentages, because the native sliders' 32-bit 0.8 is above MAX_SENSITIVITY. */}
      <Slider
        accessibilityLabel="Sensitivity"
        accessibilityValue={{ text: valueText }}
        minimumValue={Math.round(MIN_SENSITIVITY * 100)}
        maximumValue={Math.round(MAX_SENSITIVITY * 100)}
        step={STEP_PERCENT}
        value={Math.round(sensitivity * 100)}
        onValueChange={percent => onChange(Math.round(percent) / 100)}
        tapToSeek
        thumbSize={26}
        thumbTintColor={colors.primary}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.controlBorder}
        style={styles.slider}
      />
      <View style={styles.scale}>
        <AppText variant="caption" color="textSecondary" style={styles.scaleEnd}>
          More finds
        </AppText>
        <AppText variant="caption" color="textSecondary" style={[styles.scaleEnd, styles.right]}>
          Fewer false alerts
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH_SIZE },
  scale: { flexDirection: 'row', gap: spacing.md, marginTop: -spacing.xs },
  scaleEnd: { flex: 1 },
  right: { textAlign: 'right' },
});
