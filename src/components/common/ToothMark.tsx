import type { ReactNode } from 'react';
import Svg, { G, type GProps, Path } from 'react-native-svg';
import { type ColorName, colors, TOOTH_CROWN_PATH, TOOTH_ROOT_PATH } from '../../styles';

interface ToothMarkProps {
  size: number;
  color?: ColorName;
  /** Draws a dashed outline, for a tooth that has not been found yet. */
  isOutline?: boolean;
}

export function ToothMark({
  size,
  color = 'primary',
  isOutline = false,
}: ToothMarkProps): ReactNode {
  const paint: GProps = isOutline
    ? { fill: colors.primaryTint, stroke: colors[color], strokeWidth: 3, strokeDasharray: '6 5' }
    : { fill: colors[color] };
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <G {...paint} strokeLinecap="round" strokeLinejoin="round">
        <Path d={TOOTH_CROWN_PATH} />
        <Path d={TOOTH_ROOT_PATH} />
      </G>
    </Svg>
  );
}
