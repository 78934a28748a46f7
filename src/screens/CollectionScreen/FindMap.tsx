import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, StatusView } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { useNowMs } from '../../hooks/useNowMs';
import { useServices } from '../../hooks/useServices';
import { type Find, hasLocation } from '../../models/Find';
import { formatFindPlace, formatFindSize } from '../../services/finds/findText';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settings/settingsSlice';
import { spacing } from '../../styles';
import { MINUTE_MS } from '../../utils/time';
import { FindRow } from './FindRow';

interface FindMapProps {
  finds: Find[];
  onOpenFind: (findId: string) => void;
  onUnavailable: () => void;
}

export function FindMap({ finds, onOpenFind, onUnavailable }: FindMapProps): ReactNode {
  const { MapView } = useServices();
  const formatter = useFormatter();
  const units = useAppSelector(selectUnits);
  const nowMs = useNowMs(MINUTE_MS);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const locatedFinds = useMemo(() => finds.filter(hasLocation), [finds]);
  const pins = useMemo(
    () =>
      locatedFinds.map(find => ({
        id: find.id,
        lat: find.lat,
        lng: find.lng,
        label: `${formatFindSize(find, units, formatter)}, ${formatFindPlace(find)}`,
      })),
    [locatedFinds, units, formatter],
  );
  const selectedFind = locatedFinds.find(find => find.id === selectedId);
  const unlocatedCount = finds.length - locatedFinds.length;
  const unlocatedText = `${formatter.formatCount(unlocatedCount, 'find')} without a location`;

  if (pins.length === 0) {
    return (
      <StatusView
        icon="map-marker-off-outline"
        title={unlocatedText}
        message="Finds appear on the map when they are saved with location on."
      />
    );
  }
  return (
    <View style={styles.container}>
      <MapView
        pins={pins}
        selectedPinId={selectedFind?.id}
        onPinPress={setSelectedId}
        onMapPress={() => setSelectedId(null)}
        onUnavailable={onUnavailable}
      />
      {unlocatedCount > 0 && (
        <View style={styles.count}>
          <Badge tone="overlay" icon="map-marker-off-outline" text={unlocatedText} />
        </View>
      )}
      {selectedFind && (
        <View style={styles.preview}>
          <FindRow find={selectedFind} nowMs={nowMs} onPress={onOpenFind} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  count: { position: 'absolute', top: spacing.md, left: spacing.lg, pointerEvents: 'none' },
  // Below the map, which centres a pressed pin, so the card covers neither it nor the Google logo.
  preview: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
