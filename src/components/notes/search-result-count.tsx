import type { ReactNode } from 'react';

import { formatCount } from '@/lib/text/format-count';
import { useSearchResultCount } from '@/store/notes/note-queries';

import { SectionLabel } from '../ui/section-label';

interface Props {
  searchQuery: string;
}

export function SearchResultCount({ searchQuery }: Props): ReactNode {
  const resultCount = useSearchResultCount(searchQuery);
  return <SectionLabel title={resultCount === undefined ? 'Results' : formatCount(resultCount, 'note')} />;
}
