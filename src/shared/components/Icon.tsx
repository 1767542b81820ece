import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import type { ReactNode } from 'react';
import { colors } from '../theme';

export type IconName = FeatherIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = colors.textSecondary }: Props): ReactNode {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
