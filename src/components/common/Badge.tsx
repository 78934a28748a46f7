import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  accent: { fill: 'accentTint', content: 'accentText' },
  primary: { fill: 'primaryTint', content: 'primary' },
  overlay: { fill: 'overlay', content: 'textOnDark' },
} satisfies Record<string, Record<'fill' | 'content', ColorName>>;

interface BadgeProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

export function Badge({ text, tone = 'accent', icon }: BadgeProps): ReactNode {
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={16} color={content} />}
      <AppText variant="control" color={content} isTabular>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
