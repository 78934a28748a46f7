import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon } from '../../components/common';
import { useNowMs } from '../../hooks/useNowMs';
import { formatTimer } from '../../services/formatting/formatDuration';
import { MIN_TOUCH_SIZE } from '../../styles';
import { SECOND_MS } from '../../utils/time';
import { OverlayPill } from './OverlayPill';
import type { ScanModeStatus } from './useScanMode';

const MODES = {
  basic: { name: 'Basic', icon: 'magnify', color: 'secondaryOnDark' },
  premium: { name: 'Premium', icon: 'crown', color: 'accentOnDark' },
} as const;

function Countdown({ endMs }: { endMs: number }): ReactNode {
  const timer = formatTimer(endMs - useNowMs(SECOND_MS));
  return (
    <AppText variant="control" color="secondaryOnDark" isTabular aria-label={`${timer} left`}>
      {timer}
    </AppText>
  );
}

export function ModeBadge({ mode, range, adUnlockEndMs }: ScanModeStatus): ReactNode {
  const { name, icon, color } = MODES[mode];
  return (
    <OverlayPill style={styles.badge}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="control" color="textOnDark">
        {`${name} ${range}`}
      </AppText>
      {adUnlockEndMs !== null && <Countdown key={adUnlockEndMs} endMs={adUnlockEndMs} />}
    </OverlayPill>
  );
}

const styles = StyleSheet.create({ badge: { minHeight: MIN_TOUCH_SIZE } });
