import type { ReactNode } from 'react';

import type { InboxFilter } from '@/lib/preferences';

import { InlineMarkdown } from '../preview/inline-markdown';
import { EmptyState } from '../ui/empty-state';

interface Props {
  filter: InboxFilter;
}

export function InboxEmptyState({ filter }: Props): ReactNode {
  if (filter === 'done') {
    return (
      <EmptyState icon="check-square" title="Nothing done yet." message="Items that you tick appear here." />
    );
  }
  return (
    <EmptyState
      icon="check"
      title="Nothing to do."
      message={<InlineMarkdown source="Add `- [ ]` or `TODO:` lines in a note, or quick-add above." />}
    />
  );
}
