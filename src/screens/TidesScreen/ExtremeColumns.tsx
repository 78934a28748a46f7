import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../components/common';
import { EXTREME_ICONS } from '../../components/tides/extremeIcons';
import type { TideExtreme } from '../../models/TideExtreme';
import { EXTREME_NAMES, type TideFormatter } from '../../services/tides/createTideFormatter';
import { spacing } from '../../styles';

interface ExtremeColumnsProps {
  extremes: readonly TideExtreme[];
  format: TideFormatter;
  nowMs: number;
}

/** Today's highs and lows, with those in the past dimmed. They wrap when they do not fit. */
export function ExtremeColumns({ extremes, format, nowMs }: ExtremeColumnsProps): ReactNode {
  return (
    <View style={styles.columns}>
      {extremes.length === 0 && (
        <AppText variant="detail" color="textSecondary" isCentered>
          No high or low tide today
        </AppText>
      )}
      {extremes.map(({ time, type, heightM }) => {
        const timeMs = Date.parse(time);
        const color = timeMs < nowMs ? 'textSecondary' : 'text';
        return (
          <View key={time} style={styles.column}>
            <View style={styles.name}>
              <Icon name={EXTREME_ICONS[type]} size={14} color="textSecondary" />
              <AppText variant="caption" color="textSecondary">
                {EXTREME_NAMES[type]}
              </AppText>
            </View>
            <AppText variant="control" color={color}>
              {format.formatTime(timeMs)}
            </AppText>
            <AppText variant="detail" color={color}>
              {format.formatHeight(heightM)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.xs,
    rowGap: spacing.md,
    padding: spacing.xs,
    paddingBottom: 0,
  },
  column: { flexGrow: 1, alignItems: 'center' },
  name: { flexDirection: 'row', alignItems: 'center' },
});
