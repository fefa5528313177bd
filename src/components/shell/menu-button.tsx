import type { ReactNode } from 'react';

import { openSettings } from '@/hooks/navigation';

import type { SheetOption } from '../overlays/option-row';
import { useDialogs } from '../overlays/use-dialogs';
import { IconButton } from '../ui/icon-button';

interface Props {
  label: string;
  /** Listed above Settings. */
  options: SheetOption[];
}

export function MenuButton({ label, options }: Props): ReactNode {
  const { showOptionSheet } = useDialogs();
  return (
    <IconButton
      icon="more-horizontal"
      label={label}
      color="surface"
      onPress={() =>
        showOptionSheet({
          options: [...options, { label: 'Settings', icon: 'settings', onSelect: openSettings }],
        })
      }
    />
  );
}
