import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { type ColorName, colors, maxFontScales, type TextVariant, typography } from '../../styles';

interface AppTextProps extends ComponentPropsWithRef<typeof Text> {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for times and countdowns. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
