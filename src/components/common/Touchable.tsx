import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../../styles';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** Read by screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a required label, a role, and pressed and disabled looks. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        pressableProps.disabled && !pressableProps['aria-busy'] && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
