import { router } from 'expo-router';

// `navigate` reuses the top screen if it is the same route, so a double tap opens one screen.
// An imported id can contain `%`, and the router decodes a parameter once more than it encodes it.

export function openNewNote(): void {
  router.navigate('/editor');
}

export function openNote(noteId: string, lineIndex?: number | null): void {
  router.navigate({
    pathname: '/editor',
    params: { noteId: encodeURIComponent(noteId), line: lineIndex ?? undefined },
  });
}

export function openNoteHistory(noteId: string): void {
  router.navigate({ pathname: '/history', params: { noteId: encodeURIComponent(noteId) } });
}

export function openNoteVersion(noteId: string, versionId: number): void {
  router.navigate({ pathname: '/version', params: { noteId: encodeURIComponent(noteId), versionId } });
}

/** Returns to the editor from a version, past the list of versions. */
export function closeNoteHistory(): void {
  router.dismiss(2);
}

export function openSettings(): void {
  router.navigate('/settings');
}

export function openTrash(): void {
  router.navigate('/trash');
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
