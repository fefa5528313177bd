import { useRef, useState } from 'react';

import { getUserMessage } from '@/lib/user-facing-error';
import { useServices } from '@/store/services-context';

import { useDialogs } from '../overlays/use-dialogs';

const DEFAULT_FAILURE_MESSAGE =
  'Your notes weren’t changed. Check that your phone has free storage, then try again.';

export type TransferRunner = (failureTitle: string, transfer: () => Promise<void>) => Promise<void>;

/** Runs one import or export at a time, including its picker or share sheet, and shows its failure. */
export function useTransferRunner(): { isBusy: boolean; runTransfer: TransferRunner } {
  const { logError } = useServices();
  const { showMessage } = useDialogs();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that disables the rows.
  const isBusyRef = useRef(false);

  async function runTransfer(failureTitle: string, transfer: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    await transfer().catch((error: unknown) => {
      logError(error);
      void showMessage(failureTitle, getUserMessage(error, DEFAULT_FAILURE_MESSAGE));
    });
    isBusyRef.current = false;
    setIsBusy(false);
  }

  return { isBusy, runTransfer };
}
