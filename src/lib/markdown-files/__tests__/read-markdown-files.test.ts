import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { encodeUtf8, MAX_IMPORT_BYTES } from '@/lib/files/file';
import { createInputFile } from '@test/fixtures';

import { readMarkdownFiles } from '../read-markdown-files';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const CENTRAL_HEADER_OFFSETS = { flags: 8, expandedSize: 24 };

function readFile(name: string, content: string | Uint8Array) {
  return readMarkdownFiles([createInputFile(name, content)]);
}

function createArchive(files: Record<string, string>) {
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, encodeUtf8(text)]))),
  );
}

function patchCentralHeader(archive: Buffer, field: keyof typeof CENTRAL_HEADER_OFFSETS, value: number) {
  archive.writeUInt16LE(value, archive.indexOf(CENTRAL_HEADER_SIGNATURE) + CENTRAL_HEADER_OFFSETS[field]);
  return archive;
}

describe('readMarkdownFiles', () => {
  it.each([
    ['Lab.md', 'Text', '# Lab\n\nText'],
    ['LAB.TXT', '\uFEFFOne\r\nTwo', '# LAB\n\nOne\nTwo'],
    ['物理 Экзамен.markdown', 'Text', '# 物理 Экзамен\n\nText'],
    ['Cafe\u0301.md', 'Text', '# Café\n\nText'],
    ['Lab.md', '---\ntags: [a]\n---\nText', '---\ntags: [a]\n---\n# Lab\n\nText'],
    ['__init__.md', 'Text', '# \\_\\_init\\_\\_\n\nText'],
    ['Idea.md', '', '# Idea\n\n'],
  ])('adds the name of %s as a heading', async (name, text, expectedBody) => {
    expect((await readFile(name, text)).notes).toMatchObject([{ body: expectedBody }]);
  });

  it.each([
    ['other.md', '\n## Heading'],
    ['other.md', 'Heading\n======='],
    ['other.md', '---\ntags: [a]\n---\n# Heading'],
    ['Physics 4 Momentum.md', 'Physics 4: **Momentum**'],
    ['Buy milk (2).md', '- [ ] Buy milk'],
  ])('adds no heading to %s with the text %j', async (name, text) => {
    expect((await readFile(name, text)).notes).toMatchObject([{ body: text }]);
  });

  it.each([
    ['photo.jpg', 'Not a Markdown or text file', 'Text'],
    ['long.md', 'Longer than 200,000 characters', 'a'.repeat(200_001)],
    ['latin.md', 'Not UTF-8 text', Buffer.from('Café', 'latin1')],
    ['wide.txt', 'Not UTF-8 text', Buffer.from('Plain text', 'utf16le')],
    ['truncated.zip', 'Damaged or password-protected ZIP', createArchive({ 'a.md': 'Text' }).subarray(0, 40)],
  ])('skips %s: %s', async (path, reason, content) => {
    expect(await readFile(path, content)).toEqual({ notes: [], skippedFiles: [{ path, reason }] });
  });

  it('reads the other files after one that cannot be read', async () => {
    const unreadableFile = { name: 'a.md', readBytes: () => Promise.reject(new Error('EIO')) };

    const result = await readMarkdownFiles([unreadableFile, createInputFile('b.md', '# B')]);

    expect(result).toMatchObject({
      notes: [{ path: 'b.md' }],
      skippedFiles: [{ path: 'a.md', reason: 'Couldn’t be read' }],
    });
  });

  it('reads notes from the nested directories of an archive', async () => {
    const archive = createArchive({
      'Vault/': '',
      'Vault/Term 1/Экзамен.MD': 'Text',
      'Trip.textbundle/text.markdown': 'Pack',
    });

    expect(await readFile('vault.ZIP', archive)).toMatchObject({
      notes: [{ body: '# Экзамен\n\nText' }, { body: '# Trip\n\nPack' }],
      skippedFiles: [],
    });
  });

  it.each(['.obsidian/app.json', 'Vault/.trash/Old.md', '__MACOSX/._Lab.md'])(
    'skips the hidden entry %s',
    async (path) => {
      const { skippedFiles } = await readFile('vault.zip', createArchive({ [path]: 'Text' }));
      expect(skippedFiles).toEqual([{ path, reason: 'Hidden or system file' }]);
    },
  );

  it('reads UTF-8 names from an archive that does not flag them', async () => {
    const archive = patchCentralHeader(createArchive({ '物理.md': 'Text' }), 'flags', 0);
    expect((await readFile('mac.zip', archive)).notes).toMatchObject([{ body: '# 物理\n\nText' }]);
  });

  it('refuses an archive that expands past the import limit', async () => {
    const archive = zipSync(
      { 'a.md': encodeUtf8('Text'), 'zeros.md': new Uint8Array(MAX_IMPORT_BYTES) },
      { level: 1 },
    );

    expect(await readFile('large.zip', archive)).toEqual({
      notes: [],
      skippedFiles: [{ path: 'large.zip', reason: 'Expands to more than 100 MB' }],
    });
  });

  it('imports no truncated note from an archive that understates its size', async () => {
    const archive = patchCentralHeader(
      createArchive({ 'a.md': 'word '.repeat(100_000) }),
      'expandedSize',
      5000,
    );

    expect(await readFile('damaged.zip', archive)).toEqual({
      notes: [],
      skippedFiles: [expect.objectContaining({ reason: 'Damaged or password-protected ZIP' })],
    });
  });

  it('imports no garbled note from an archive with a changed byte', async () => {
    const archive = Buffer.from(zipSync({ 'a.md': encodeUtf8('Pay 100') }, { level: 0 }));
    archive.write('9', archive.indexOf('100'));

    expect((await readFile('damaged.zip', archive)).notes).toEqual([]);
  });
});
