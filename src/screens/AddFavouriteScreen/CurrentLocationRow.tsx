import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, ListGroup, ListRow, Notice } from '../../components/common';
import { colors } from '../../styles';
import type { CurrentPlace } from './useCurrentPlace';

export function CurrentLocationRow({ status, locatePhone, openSettings }: CurrentPlace): ReactNode {
  if (status === 'denied') {
    return (
      <>
        <Notice
          icon="crosshairs-off"
          message="Location is off for Toothline. Search for your beach, or allow location in Settings."
        />
        <Button label="Open Settings" variant="outline" onPress={openSettings} />
      </>
    );
  }
  return (
    <>
      <ListGroup>
        {status === 'locating' ? (
          <ListRow
            icon="crosshairs-gps"
            title="Finding your position…"
            accessory={<ActivityIndicator color={colors.primary} />}
          />
        ) : (
          <ListRow icon="crosshairs-gps" title="Use current location" onPress={locatePhone} />
        )}
      </ListGroup>
      {status === 'failed' && (
        <Notice
          tone="warning"
          isAnnounced
          message="Couldn't find your position. Try again in the open, or search for your beach."
        />
      )}
    </>
  );
}
