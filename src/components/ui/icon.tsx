import Feather from '@expo/vector-icons/Feather';
import Octicons from '@expo/vector-icons/Octicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { ICON_SIZES } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

/** The glyphs that Feather lacks. */
const OCTICON_NAMES = ['pin', 'pin-slash', 'heading', 'move-to-start', 'move-to-end'] as const;

type OcticonName = (typeof OCTICON_NAMES)[number];
export type IconName = keyof typeof Feather.glyphMap | OcticonName;

function isOcticonName(name: IconName): name is OcticonName {
  return OCTICON_NAMES.some((octiconName) => octiconName === name);
}

interface Props {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

export function Icon({ name, size = 'regular', color = 'textPrimary' }: Props): ReactNode {
  const iconProps = { size: ICON_SIZES[size], color: usePalette()[color], 'aria-hidden': true };
  if (isOcticonName(name)) return <Octicons name={name} {...iconProps} />;
  return <Feather name={name} {...iconProps} />;
}
