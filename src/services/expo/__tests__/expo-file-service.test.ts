import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { excludeFromCloudBackup } from '../cloud-backup';
import { expoFileService } from '../expo-file-service';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../cloud-backup');

const OUTPUT_FILE = { name: 'backup.json', mimeType: 'application/json', bytes: Uint8Array.of(1, 2, 3) };

function mockDirectoryPicker(name: string) {
  const directory = new Directory(Paths.document, name);
  directory.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(directory);
  return directory;
}

function mockFullDisk() {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.calls[0][0]);
}

beforeEach(async () => {
  jest.mocked(shareAsync).mockClear();
  await expoFileService.deleteSharedFiles();
});

describe('pickFiles', () => {
  it('returns no files if the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFileService.pickFiles({ allowMultiple: false })).toEqual([]);
  });

  it('accepts every file type, without copying', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await expoFileService.pickFiles({ allowMultiple: true });

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: false,
    });
  });

  it('reads the bytes of a picked file', async () => {
    const file = new File(Paths.cache, 'picked.json');
    file.write(OUTPUT_FILE.bytes);
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ name: 'picked.json', uri: file.uri, size: 3, lastModified: 0 }],
    });

    const [pickedFile] = await expoFileService.pickFiles({ allowMultiple: false });

    expect([...(await pickedFile.readBytes())]).toEqual([1, 2, 3]);
  });

  it('rejects if the picker fails', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('picking in progress'));

    await expect(expoFileService.pickFiles({ allowMultiple: false })).rejects.toThrow('picking in progress');
  });
});

describe('pickDirectory', () => {
  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'treats %s as a cancellation',
    async (code) => {
      jest
        .spyOn(Directory, 'pickDirectoryAsync')
        .mockRejectedValueOnce(Object.assign(new Error('cancelled'), { code }));

      expect(await expoFileService.pickDirectory()).toBeNull();
    },
  );

  it('rejects on any other error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(new Error('no activity'));

    await expect(expoFileService.pickDirectory()).rejects.toThrow('no activity');
  });

  it('writes into the picked directory', async () => {
    const directory = mockDirectoryPicker('writable');

    await (await expoFileService.pickDirectory())?.writeFile(OUTPUT_FILE);

    expect(new File(directory, 'backup.json').size).toBe(3);
  });

  it('leaves no file behind after a failed write', async () => {
    const directory = mockDirectoryPicker('full');
    mockFullDisk();

    await expect((await expoFileService.pickDirectory())?.writeFile(OUTPUT_FILE)).rejects.toThrow('ENOSPC');

    expect(directory.list()).toEqual([]);
  });
});

describe('shareFile', () => {
  it('keeps the file after the share sheet closes', async () => {
    await expoFileService.shareFile(OUTPUT_FILE);

    expect(getSharedFile().size).toBe(3);
  });

  it('leaves the file for deleteSharedFiles', async () => {
    await expoFileService.shareFile(OUTPUT_FILE);

    await expoFileService.deleteSharedFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  it('shares nothing after a failed write', async () => {
    mockFullDisk();

    await expect(expoFileService.shareFile(OUTPUT_FILE)).rejects.toThrow('ENOSPC');

    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('shares nothing after a write that silently stored no bytes', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => undefined);

    await expect(expoFileService.shareFile(OUTPUT_FILE)).rejects.toThrow('file.size 0');

    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('safetyCopyDirectory', () => {
  const { writeFile, listFiles, deleteFile } = expoFileService.safetyCopyDirectory;

  it('lists the files that were written and not deleted', async () => {
    await writeFile({ ...OUTPUT_FILE, name: 'kept.json' });
    await writeFile({ ...OUTPUT_FILE, name: 'deleted.json' });

    await deleteFile('deleted.json');

    expect(await listFiles()).toMatchObject([{ name: 'kept.json', byteLength: 3 }]);
  });

  it('is excluded from cloud backup', async () => {
    await listFiles();

    expect(excludeFromCloudBackup).toHaveBeenLastCalledWith(expect.stringContaining('safety-copies'));
  });
});
