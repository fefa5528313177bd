import type { NotesRepository } from '@/lib/database/notes-repository';
import { INBOX_PAGE_SIZE, type Action } from '@/lib/inbox/inbox-item';

import { createBackup, createBackupNote, createList } from '../fixtures';
import { readAllPages } from '../read-all-pages';

/** The expected contents of the database: bodies by note id. */
export type ExpectedBodies = Record<string, string>;

type Write = { type: 'save' | 'replace'; bodies: ExpectedBodies } | { type: 'toggle'; noteId: string };

function createBody(step: number) {
  return `# Step ${step}\n- [ ] Task ${step}\nDONE: Earlier task\n${`word${step} `.repeat((step * 131) % 700)}`;
}

/** The same endless sequence in the writer and the test: saves, each followed by a toggle, and some Replaces. */
export function getWrite(step: number): Write {
  const noteId = `note-${Math.floor(step / 2) % 7}`;
  if (step % 2 === 1) return { type: 'toggle', noteId };
  if (step % 20 !== 0) return { type: 'save', bodies: { [noteId]: createBody(step) } };
  const entries = createList(7 + (step % 140), (index) => [`note-${index}`, createBody(step + index)]);
  return { type: 'replace', bodies: Object.fromEntries(entries) };
}

export function predictBodies(bodies: ExpectedBodies, write: Write): ExpectedBodies {
  if (write.type === 'toggle')
    return { ...bodies, [write.noteId]: bodies[write.noteId].replace('[ ]', '[x]') };
  return write.type === 'replace' ? write.bodies : { ...bodies, ...write.bodies };
}

export async function executeWrite(repository: NotesRepository, write: Write) {
  if (write.type === 'toggle') {
    const actions = await readAllPages<Action>(INBOX_PAGE_SIZE, (after) =>
      repository.listActions('active', after),
    );
    return repository.toggleAction(actions.filter((action) => action.noteId === write.noteId)[0]);
  }
  const notes = Object.entries(write.bodies).map(([id, body]) => createBackupNote({ id, body }));
  return write.type === 'save'
    ? repository.saveNote(notes[0])
    : repository.importBackup(createBackup({ notes }), 'replace');
}
