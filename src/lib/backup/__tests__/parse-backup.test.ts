import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';

import { encodeUtf8, MAX_IMPORT_BYTES } from '@/lib/files/file';
import { createBackup, createBackupNote, createQuickTodo } from '@test/fixtures';

import { parseBackup, readBackupFile } from '../parse-backup';

const VERSION_1_TEXT = readFileSync(new URL('backup-version-1.json', import.meta.url), 'utf8');

function encodeBackup(overrides: object) {
  return encodeUtf8(JSON.stringify({ ...createBackup(), ...overrides }));
}

function encodeNote(overrides: object) {
  return encodeBackup({ notes: [{ ...createBackupNote(), ...overrides }] });
}

function reverseKeys(_key: string, value: unknown) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function matchUserMessage(text: string) {
  return expect.objectContaining({ userMessage: expect.stringContaining(text) });
}

describe('parseBackup', () => {
  it('reads a version 1 file', () => {
    expect(parseBackup(encodeUtf8(VERSION_1_TEXT))).toMatchObject({
      notes: [
        { title: 'Physics', pinned: true, updatedAt: '2027-01-05T08:30:00.000Z' },
        { body: 'Café budget\n- [ ] 确认预算 🎓' },
      ],
      quickTodos: [{ text: 'Call plumber', done: true }],
      settings: { theme: 'dark', inboxFilter: 'active' },
    });
  });

  it.each([
    ['a byte order mark', `\uFEFF${VERSION_1_TEXT}`],
    ['CRLF line endings', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(VERSION_1_TEXT), null, '\t')],
    ['another key order', JSON.stringify(JSON.parse(VERSION_1_TEXT, reverseKeys))],
    ['unknown keys', VERSION_1_TEXT.replaceAll('{', '{"extra": [1], "__proto__": {"a": 1},')],
  ])('reads a file with %s identically', (_name, text) => {
    expect(parseBackup(encodeUtf8(text))).toEqual(parseBackup(encodeUtf8(VERSION_1_TEXT)));
  });

  it.each([
    '2027-01-05T09:00Z',
    '2027-01-05 09:00:00Z',
    '2027-01-05T09:00:00.000123456Z',
    '2027-01-05T14:30:00+05:30',
    '2027-01-05T04:00:00-0500',
  ])('reads the timestamp %s as an instant', (updatedAt) => {
    expect(parseBackup(encodeNote({ updatedAt })).notes[0].updatedAt).toBe('2027-01-05T09:00:00.000Z');
  });

  it('keeps every millisecond value of a timestamp', () => {
    for (let offsetMs = 0; offsetMs < 60_000; offsetMs += 7) {
      const updatedAt = new Date(Date.UTC(2027, 0, 5) + offsetMs).toISOString();
      expect(parseBackup(encodeNote({ updatedAt })).notes[0].updatedAt).toBe(updatedAt);
    }
  });

  it('derives the title again', () => {
    expect(parseBackup(encodeNote({ title: 'Outdated', body: '# Current' })).notes[0].title).toBe('Current');
  });

  it('converts a body to the stored form', () => {
    expect(parseBackup(encodeNote({ body: 'a\r\nb\rc\0d' })).notes[0].body).toBe('a\nb\ncd');
  });

  it('reads setting values in any letter case', () => {
    const bytes = encodeBackup({ settings: { theme: 'Dark', inboxFilter: 'ALL' } });
    expect(parseBackup(bytes).settings).toEqual({ theme: 'dark', inboxFilter: 'all' });
  });

  it.each([
    ['2027-01-07T00:00:00.000Z', '2027-01-07T00:00:00.000Z'],
    [null, createQuickTodo().createdAt],
  ])('defaults updatedAt of a quick to-do with completedAt %s', (completedAt, expected) => {
    const bytes = encodeBackup({ quickTodos: [createQuickTodo({ completedAt, updatedAt: undefined })] });
    expect(parseBackup(bytes).quickTodos[0].updatedAt).toBe(expected);
  });

  it.each([
    ['This file is empty.', encodeUtf8(' \n')],
    ['This file isn’t JSON.', encodeUtf8('# Notes')],
    ['This file is incomplete or damaged', encodeUtf8(VERSION_1_TEXT.slice(0, 200))],
    ['This file isn’t UTF-8 text.', Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
    ['This file isn’t UTF-8 text.', Buffer.from(`\uFEFF${VERSION_1_TEXT}`, 'utf16le')],
    ['This file isn’t UTF-8 text.', Buffer.from(VERSION_1_TEXT, 'latin1')],
    ['This file is nested too deeply', encodeUtf8('['.repeat(100_000) + ']'.repeat(100_000))],
    ['This file isn’t in Jotick’s backup format.', encodeUtf8('null')],
    ['This file isn’t in Jotick’s backup format.', encodeBackup({ format: 'other' })],
    ['This backup is from a newer version', encodeBackup({ version: 2 })],
    ['This backup has an unknown version.', encodeBackup({ version: 0 })],
    ['This backup has no list of notes.', encodeBackup({ notes: undefined })],
    ['This backup has an invalid theme.', encodeBackup({ settings: { theme: 'sepia', inboxFilter: 'all' } })],
    ['Note 1 is damaged.', encodeBackup({ notes: [7] })],
    ['Note 1 has no text.', encodeNote({ body: undefined })],
    ['Note 1 has no ID.', encodeNote({ id: '' })],
    ['Note 1 has an invalid edit date.', encodeNote({ updatedAt: '2027-02-30T00:00:00Z' })],
    ['Note 1 has an invalid edit date.', encodeNote({ updatedAt: '2027-02-01T00:00:00+99:99' })],
    ['Note 1 is longer than 200,000 characters.', encodeNote({ body: 'a'.repeat(200_001) })],
    [
      'Note 2 has the same ID as an earlier one.',
      encodeBackup({ notes: [createBackupNote(), createBackupNote()] }),
    ],
    ['Quick to-do 1 has no text.', encodeBackup({ quickTodos: [createQuickTodo({ text: '' })] })],
  ])('rejects invalid file %# with "%s"', (expectedMessage, bytes) => {
    expect(() => parseBackup(bytes)).toThrow(matchUserMessage(expectedMessage));
  });
});

describe('readBackupFile', () => {
  it('refuses an oversized file without reading it', async () => {
    const file = { name: 'backup.json', byteLength: MAX_IMPORT_BYTES + 1, readBytes: vi.fn() };

    await expect(readBackupFile(file)).rejects.toEqual(matchUserMessage('larger than 100 MB'));

    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
