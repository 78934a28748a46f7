import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common';
import { formatCoordinates } from '../../services/finds/findText';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles';
import type { FindLocation, LocationState } from './useFindLocation';

const ACTIONS = {
  found: { text: 'Remove', label: 'Remove location' },
  locating: { text: 'Skip', label: 'Skip location' },
  none: { text: 'Use current location', label: 'Use current location' },
  denied: { text: 'Turn on', label: 'Turn on location' },
  failed: { text: 'Try again', label: 'Try again to find the location' },
};

function describeState(state: LocationState): string {
  switch (state.status) {
    case 'found':
      return state.accuracyM === undefined
        ? formatCoordinates(state.coordinates)
        : `${formatCoordinates(state.coordinates)} · within\u00A0${Math.ceil(state.accuracyM)}\u00A0m`;
    case 'locating':
      return 'Locating… You can save now.';
    case 'none':
      return 'Not on the map';
    case 'denied':
      return "Location is off, so it won't be on the map";
    case 'failed':
      return "No GPS signal, so it won't be on the map";
  }
}

export function LocationRow({ state, addLocation, removeLocation }: FindLocation): ReactNode {
  const isFound = state.status === 'found';
  const isLocating = state.status === 'locating';
  const action = ACTIONS[state.status];
  return (
    <View style={styles.row}>
      {isLocating ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <Icon
          name={isFound ? 'crosshairs-gps' : 'map-marker-off-outline'}
          size={18}
          color={isFound ? 'success' : 'textSecondary'}
        />
      )}
      <AppText variant="caption" color="textSecondary" aria-live="polite" style={styles.text}>
        {describeState(state)}
      </AppText>
      <Touchable
        label={action.label}
        onPress={() => (isFound || isLocating ? removeLocation() : addLocation())}
        style={styles.action}
      >
        <AppText variant="control" color="primary">
          {action.text}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.sm },
  text: { flex: 1, paddingVertical: spacing.xs },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
