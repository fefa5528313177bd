import { useOverlay } from '@/hooks/use-overlay';
import type { ProgressListener } from '@/lib/batches';

import { ConfirmationModal, type Confirmation } from './confirmation-modal';
import { Dialog } from './dialog';
import type { SheetOption } from './option-row';
import { OptionSheet, type SheetContent } from './option-sheet';
import { ProgressDialog } from './progress-dialog';
import { Button } from '../ui/button';

type LongTask<Result> = (onProgress: ProgressListener) => Promise<Result>;

interface Dialogs {
  showOptionSheet: (content: SheetContent) => Promise<void>;
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean | undefined>;
  showMessage: (title: string, message: string) => Promise<unknown>;
  /** Blocks all input until `task` ends. Pass `isShownImmediately` if `task` starts with long synchronous work. */
  runWithProgress: <Result>(
    title: string,
    task: LongTask<Result>,
    isShownImmediately?: boolean,
  ) => Promise<Result>;
}

export function useDialogs(): Dialogs {
  const { setOverlay, requestValue } = useOverlay();

  async function showOptionSheet(content: SheetContent): Promise<void> {
    const option = await requestValue<SheetOption>((closeOverlay) => (
      <OptionSheet {...content} onClose={closeOverlay} />
    ));
    option?.onSelect();
  }

  function requestConfirmation(confirmation: Confirmation): Promise<boolean | undefined> {
    return requestValue<boolean>((closeOverlay) => (
      <ConfirmationModal {...confirmation} onClose={closeOverlay} />
    ));
  }

  function showMessage(title: string, message: string): Promise<unknown> {
    return requestValue((closeOverlay) => (
      <Dialog
        title={title}
        message={message}
        onDismiss={closeOverlay}
        buttons={<Button label="OK" onPress={closeOverlay} />}
      />
    ));
  }

  function runWithProgress<Result>(
    title: string,
    task: LongTask<Result>,
    isShownImmediately = false,
  ): Promise<Result> {
    function showProgress(fraction: number): void {
      setOverlay(
        <ProgressDialog title={title} fraction={fraction} isShownImmediately={isShownImmediately} />,
      );
    }
    showProgress(0);
    return task(showProgress).finally(() => setOverlay(null));
  }

  return { showOptionSheet, requestConfirmation, showMessage, runWithProgress };
}
