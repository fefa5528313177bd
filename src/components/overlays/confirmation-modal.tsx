import type { ReactNode } from 'react';

import { Dialog } from './dialog';
import { Button } from '../ui/button';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

interface Props extends Confirmation {
  onClose: (isConfirmed?: boolean) => void;
}

export function ConfirmationModal({ title, message, confirmLabel, onClose }: Props): ReactNode {
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onClose}
      buttons={
        <>
          <Button label={confirmLabel} variant="destructive" onPress={() => onClose(true)} />
          <Button label="Cancel" variant="plain" onPress={onClose} />
        </>
      }
    />
  );
}
