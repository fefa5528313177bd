import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getUserMessage } from '@/lib/user-facing-error';
import { useServices } from '@/store/services-context';

const VISIBILITY_MS = 4000;
const UNDO_VISIBILITY_MS = 6000;
const WRITE_FAILED_MESSAGE = 'Couldn’t save that change. Free up some storage and try again.';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error';
  onUndo?: () => void;
}

interface ToastControls {
  showToast: (content: ToastContent) => void;
  /** Shows an error toast if `operation` rejects, and resolves to whether it succeeded. */
  reportFailure: (operation: Promise<unknown>, failureMessage?: string) => Promise<boolean>;
}

function showToast(content: ToastContent): void {
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.onUndo ? UNDO_VISIBILITY_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    content.onUndo ? `${content.message}. Undo is available.` : content.message,
  );
}

/** Withdraws the current toast, and with it an Undo that no longer applies. */
export function hideToast(): void {
  Toast.hide();
}

export function useToast(): ToastControls {
  const { logError } = useServices();

  function reportFailure(
    operation: Promise<unknown>,
    failureMessage = WRITE_FAILED_MESSAGE,
  ): Promise<boolean> {
    return operation.then(
      () => true,
      (error: unknown) => {
        logError(error);
        showToast({ tone: 'error', message: getUserMessage(error, failureMessage) });
        return false;
      },
    );
  }

  return { showToast, reportFailure };
}
