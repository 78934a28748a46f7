import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, ListGroup, ListRow, SwitchRow } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { type Find, hasLocation } from '../../models/Find';
import {
  formatCoordinates,
  formatFindPlace,
  formatFindSize,
  formatLikelihood,
} from '../../services/finds/findText';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settings/settingsSlice';
import { spacing } from '../../styles';

const DATE_OPTIONS = { weekday: 'long', year: 'numeric', month: 'short', day: 'numeric' } as const;

interface FindFactsProps {
  find: Find;
  shouldIncludeLocation: boolean;
  onIncludeLocationChange: (shouldInclude: boolean) => void;
}

export function FindFacts({
  find,
  shouldIncludeLocation,
  onIncludeLocationChange,
}: FindFactsProps): ReactNode {
  const formatter = useFormatter();
  const size = formatFindSize(find, useAppSelector(selectUnits), formatter);
  const timeMs = Date.parse(find.createdAt);
  return (
    <>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title">
          {find.sizeMm === null ? size : `${size} tooth`}
        </AppText>
        {find.detectionConfidence !== null && (
          <Badge text={formatLikelihood(find.detectionConfidence)} />
        )}
      </View>
      {find.note !== '' && <AppText selectable>{find.note}</AppText>}
      <ListGroup>
        <ListRow
          icon={hasLocation(find) ? 'map-marker-outline' : 'map-marker-off-outline'}
          title={formatFindPlace(find)}
          detail={hasLocation(find) ? formatCoordinates(find) : 'Not on the map'}
        />
        <ListRow
          icon="calendar-blank-outline"
          title={formatter.formatDate(timeMs, DATE_OPTIONS)}
          detail={formatter.formatTime(timeMs)}
        />
        {hasLocation(find) && (
          <SwitchRow
            icon="shield-lock-outline"
            title="Include location"
            detail={
              shouldIncludeLocation ? 'Shares the exact coordinates' : 'Coordinates stay private'
            }
            isOn={shouldIncludeLocation}
            onChange={onIncludeLocationChange}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
