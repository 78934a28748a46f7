import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles';
import { AppText } from './AppText';
import { ScanRings } from './ScanRings';
import { ToothMark } from './ToothMark';

/** The mark in pulsing rings above the app's name, for dark backgrounds. */
export function Wordmark(): ReactNode {
  const ringsSize = Math.min(220, useWindowDimensions().height * 0.24);
  return (
    <View style={{ alignItems: 'center', gap: spacing.md }}>
      <ScanRings size={ringsSize} color="secondaryOnDark" isPulsing>
        <ToothMark size={ringsSize * 0.33} color="textOnDark" />
      </ScanRings>
      <View>
        <AppText role="heading" variant="title" color="textOnDark" isCentered>
          Tooth
          <AppText variant="title" color="accentOnDark">
            line
          </AppText>
        </AppText>
        <AppText color="textSecondaryOnDark" isCentered>
          Shark teeth scanner
        </AppText>
      </View>
    </View>
  );
}
