import { debounce } from 'es-toolkit/function/debounce';
import { useEffect, useState } from 'react';

import { DURATIONS_MS } from '@/constants/layout';
import { getItemKey, type InboxItem } from '@/lib/inbox/inbox-item';

const ROW_MOVE_DELAY_MS = 2 * DURATIONS_MS.checkbox;

interface ToggleDelay {
  previousDoneByKey: ReadonlyMap<string, boolean>;
  /** Call with the item as it is before the toggle. */
  delayRowMove: (item: InboxItem) => void;
}

/** Keeps toggled rows where they are until their checkboxes have filled and the user has stopped toggling. */
export function useToggleDelay(): ToggleDelay {
  const [previousDoneByKey, setPreviousDoneByKey] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [scheduleRelease] = useState(() =>
    debounce(() => setPreviousDoneByKey(new Map()), ROW_MOVE_DELAY_MS),
  );

  useEffect(() => scheduleRelease.cancel, [scheduleRelease]);

  function delayRowMove(item: InboxItem): void {
    // An existing entry wins: after a second tap, the row is still where the first one found it.
    setPreviousDoneByKey((current) => new Map([[getItemKey(item), item.done], ...current]));
    scheduleRelease();
  }

  return { previousDoneByKey, delayRowMove };
}
