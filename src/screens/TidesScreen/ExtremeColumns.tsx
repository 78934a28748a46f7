import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../components/common';
import { EXTREME_ICONS } from '../../components/tides/extremeIcons';
import type { TideExtreme } from '../../models/TideExtreme';
import { EXTREME_NAMES, type TideFormatter } from '../../services/tides/createTideFormatter';
import { spacing } from '../../styles';

interface ExtremeColumnProps {
  extreme: TideExtreme;
  format: TideFormatter;
  nowMs: number;
}

function ExtremeColumn({ extreme, format, nowMs }: ExtremeColumnProps): ReactNode {
  const timeMs = Date.parse(extreme.time);
  const color = timeMs <= nowMs ? 'textSecondary' : 'text';
  return (
    <View style={styles.column}>
      <View style={styles.name}>
        <Icon name={EXTREME_ICONS[extreme.type]} size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary">
          {EXTREME_NAMES[extreme.type]}
        </AppText>
      </View>
      <AppText variant="captionStrong" color={color}>
        {format.formatTime(timeMs)}
      </AppText>
      <AppText variant="detail" color={color}>
        {format.formatHeight(extreme.heightM)}
      </AppText>
    </View>
  );
}

interface ExtremeColumnsProps extends Omit<ExtremeColumnProps, 'extreme'> {
  extremes: readonly TideExtreme[];
}

/** Today's highs and lows, with those in the past dimmed. */
export function ExtremeColumns({ extremes, format, nowMs }: ExtremeColumnsProps): ReactNode {
  if (extremes.length === 0) {
    return (
      <AppText variant="detail" color="textSecondary" isCentered>
        No high or low tide today
      </AppText>
    );
  }
  // The columns wrap in pairs, so that four that do not fit become two rows of two.
  const pairs = Array.from({ length: Math.ceil(extremes.length / 2) }, (_, index) =>
    extremes.slice(2 * index, 2 * index + 2),
  );
  return (
    <View style={styles.pairs}>
      {pairs.map(pair => (
        <View key={pair[0].time} style={[styles.pair, { flexGrow: pair.length }]}>
          {pair.map(extreme => (
            <ExtremeColumn key={extreme.time} extreme={extreme} format={format} nowMs={nowMs} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pairs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  pair: { flexDirection: 'row', columnGap: spacing.sm },
  column: { flexGrow: 1, alignItems: 'center' },
  name: { flexDirection: 'row', alignItems: 'center' },
});
