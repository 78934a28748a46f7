import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, colors, MIN_TOUCH_SIZE, radii } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { fill: 'transparent', content: 'text' },
  onDark: { fill: 'transparent', content: 'textOnDark' },
  band: { fill: 'translucentWhite', content: 'textOnDark' },
  overlay: { fill: 'overlay', content: 'textOnDark' },
  active: { fill: 'accent', content: 'overlay' },
} satisfies Record<string, Record<'fill' | 'content', ColorName>>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  isDisabled?: boolean;
  /** Makes the button a switch with this value. */
  isOn?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
  isOn,
}: IconButtonProps): ReactNode {
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
