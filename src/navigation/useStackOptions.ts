import type { StackNavigationOptions } from '@react-navigation/stack';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';

/** Options for the screens of every stack. Screens draw their own headers. */
export function useStackOptions(
  animation: StackNavigationOptions['animation'] = 'default',
): StackNavigationOptions {
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: useIsMotionReduced() ? 'none' : animation,
  };
}
