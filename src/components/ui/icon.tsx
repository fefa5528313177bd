import Feather from '@expo/vector-icons/Feather';
import Octicons from '@expo/vector-icons/Octicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { ICON_SIZES } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

export type IconName = keyof typeof Feather.glyphMap | 'pin' | 'pin-slash' | 'heading';

interface Props {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

export function Icon({ name, size = 'regular', color = 'textPrimary' }: Props): ReactNode {
  const iconProps = { size: ICON_SIZES[size], color: usePalette()[color], 'aria-hidden': true };
  if (name === 'pin' || name === 'pin-slash' || name === 'heading')
    return <Octicons name={name} {...iconProps} />;
  return <Feather name={name} {...iconProps} />;
}
