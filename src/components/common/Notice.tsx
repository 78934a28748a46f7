import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { fill: 'primaryTint', content: 'primary', icon: 'information-outline' },
  warning: { fill: 'accentTint', content: 'accentText', icon: 'alert-outline' },
  error: { fill: 'errorTint', content: 'error', icon: 'alert-circle-outline' },
} satisfies Record<string, { fill: ColorName; content: ColorName; icon: IconName }>;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Speaks the message to screen readers when it appears. True by default for errors. */
  isAnnounced?: boolean;
}

/** A message that stays in the layout for as long as it applies. */
export function Notice({
  message,
  tone = 'info',
  icon,
  isAnnounced = tone === 'error',
}: NoticeProps): ReactNode {
  const { fill, content, icon: toneIcon } = TONES[tone];

  // iOS has no live regions.
  useEffect(() => {
    if (isAnnounced) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAnnounced, message]);

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon ?? toneIcon} size={21} color={content} />
      <AppText
        role={tone === 'error' ? 'alert' : undefined}
        aria-live={isAnnounced ? undefined : 'polite'}
        variant="detail"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.field },
  message: { flex: 1 },
});
