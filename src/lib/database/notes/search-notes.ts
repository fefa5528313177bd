import type { Note, NoteSummary } from '@/lib/notes/note';
import { buildMatchExpression, parseSearchTerms } from '@/lib/search/search-query';
import { createSnippet, type SearchSnippet } from '@/lib/search/snippet';

import type { DatabaseContext } from '../database-context';
import type { SqlRow } from '../sql-connection';
import { convertNoteRow, getNotePageParameters, NOTE_PAGE_CLAUSE, NOTE_SUMMARY_COLUMNS } from './read-notes';

export interface SearchResult extends NoteSummary {
  snippet: SearchSnippet;
}

export async function searchNotes(
  { connection }: DatabaseContext,
  query: string,
  after?: NoteSummary,
): Promise<SearchResult[]> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];
  // The unary plus makes SQLite walk the list index and stop at one page, instead of sorting every match.
  const rows = await connection.selectRows<SqlRow<Note>>(
    `SELECT ${NOTE_SUMMARY_COLUMNS}, body
     FROM notes
     WHERE +row_id IN (SELECT rowid FROM note_search WHERE note_search MATCH ?) AND ${NOTE_PAGE_CLAUSE}`,
    [buildMatchExpression(terms), ...getNotePageParameters(after)],
  );
  return rows.map(({ body, ...row }) => ({ ...convertNoteRow(row), snippet: createSnippet(body, terms) }));
}

export async function countSearchResults({ connection }: DatabaseContext, query: string): Promise<number> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return 0;
  const [{ resultCount }] = await connection.selectRows<{ resultCount: number }>(
    'SELECT count(*) AS resultCount FROM note_search WHERE note_search MATCH ?',
    [buildMatchExpression(terms)],
  );
  return resultCount;
}
