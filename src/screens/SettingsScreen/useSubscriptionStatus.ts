import type { IconName } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { usePremiumStatus } from '../../hooks/usePremiumStatus';
import { FAVOURITE_LIMITS } from '../../services/entitlement/entitlementRules';
import { getRangeLabel } from '../../services/scan/scanText';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settings/settingsSlice';

export interface SubscriptionStatus {
  /** For the header band. */
  summary: string;
  icon: IconName;
  title: string;
  detail: string;
}

export function useSubscriptionStatus(): SubscriptionStatus {
  const { formatDate, formatTime } = useFormatter();
  const { isPremium, adUnlockEndMs } = usePremiumStatus();
  const expiresAt = useAppSelector(state => state.entitlement.expiresAt);
  const range = getRangeLabel(isPremium ? 'premium' : 'basic', useAppSelector(selectUnits));

  if (!isPremium) {
    return {
      summary: 'Basic plan · close range',
      icon: 'magnify',
      title: 'Basic plan',
      detail: `Up to ${range} · ${FAVOURITE_LIMITS.free} favourite`,
    };
  }
  if (adUnlockEndMs !== null) {
    return {
      summary: 'Ad unlock · wide range',
      icon: 'timer-outline',
      title: `Premium until ${formatTime(adUnlockEndMs)}`,
      detail: `Up to ${range} · ${FAVOURITE_LIMITS.free} favourite`,
    };
  }
  const lines = [`Up to ${range} · ${FAVOURITE_LIMITS.subscriber} favourites`];
  if (expiresAt !== null) {
    const dateOptions = { year: 'numeric', month: 'long', day: 'numeric' } as const;
    lines.push(`Paid until ${formatDate(Date.parse(expiresAt), dateOptions)}`);
  }
  return {
    summary: 'Premium plan · wide range',
    icon: 'crown',
    title: 'Premium is active',
    detail: lines.join('\n'),
  };
}
