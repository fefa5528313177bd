import type { ReactNode } from 'react';

import { TrashList } from '@/components/trash/trash-list';
import { useTrashActions } from '@/components/trash/use-trash-actions';
import { Button } from '@/components/ui/button';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTrashedNotes } from '@/store/notes/note-queries';

export default function TrashScreen(): ReactNode {
  const trashQuery = useTrashedNotes();
  const { emptyTrash } = useTrashActions();
  const hasNotes = Boolean(trashQuery.data?.items.length);

  return (
    <Screen>
      <ScreenHeader title="Trash" hasBackButton>
        {hasNotes && <Button isCompact label="Empty trash" variant="destructive" onPress={emptyTrash} />}
      </ScreenHeader>
      <QueryContent query={trashQuery} errorTitle="Couldn’t load Trash.">
        {({ items }) => <TrashList notes={items} onEndReached={trashQuery.loadNextPage} />}
      </QueryContent>
    </Screen>
  );
}
