import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { type ColorName, colors } from '../../styles';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'primary' }: IconProps): ReactNode {
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
