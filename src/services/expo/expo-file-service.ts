import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { InputFile, OutputFile } from '@/lib/files/file';

import type { FileService, OutputDirectory, PrivateDirectory } from '../app-services';
import { excludeFromCloudBackup } from './cloud-backup';

const PICKER_CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function ensureDirectory(parentDirectory: Directory, name: string): Directory {
  const directory = new Directory(parentDirectory, name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function ensureShareDirectory(): Directory {
  return ensureDirectory(Paths.cache, 'outgoing');
}

function ensureSafetyCopyDirectory(): Directory {
  const directory = ensureDirectory(Paths.document, 'safety-copies');
  excludeFromCloudBackup(directory.uri);
  return directory;
}

/** On a full disk, a native write can stop early without throwing, so the size is checked afterwards. */
function writeVerifiedFile(directory: Directory, { name, mimeType, bytes }: OutputFile): File {
  const file = directory.createFile(name, mimeType);
  try {
    file.write(bytes);
    if (file.size === 0 || file.size !== bytes.byteLength) {
      throw new Error(`file.size ${file.size} after writing byteLength ${bytes.byteLength}`);
    }
    return file;
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

async function pickFiles({ allowMultiple }: { allowMultiple: boolean }): Promise<InputFile[]> {
  // Android often reports JSON and Markdown as application/octet-stream, so no type is filtered out.
  // Android would copy the file before its size is checked. iOS always copies it, to a directory that it purges.
  const { assets } = await getDocumentAsync({
    type: '*/*',
    multiple: allowMultiple,
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map((asset) => ({
    name: asset.name,
    byteLength: asset.size,
    modifiedAt: asset.lastModified ? new Date(asset.lastModified).toISOString() : undefined,
    readBytes: () => new File(asset.uri).bytes(),
  }));
}

async function pickDirectory(): Promise<OutputDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return {
      writeFile: async (file) => {
        writeVerifiedFile(directory, file);
      },
    };
  } catch (error) {
    if (error instanceof Error && 'code' in error && PICKER_CANCELLATION_CODES.includes(error.code))
      return null;
    throw error;
  }
}

async function shareFile(file: OutputFile): Promise<void> {
  // Each share has its own directory, because the target of an earlier one may still be reading the same name.
  const { uri } = writeVerifiedFile(ensureDirectory(ensureShareDirectory(), String(Date.now())), file);
  await shareAsync(uri, { mimeType: file.mimeType });
}

const safetyCopyDirectory: PrivateDirectory = {
  writeFile: async (file) => {
    writeVerifiedFile(ensureSafetyCopyDirectory(), file);
  },
  listFiles: async () =>
    ensureSafetyCopyDirectory()
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, byteLength: file.size, readBytes: () => file.bytes() })),
  deleteFile: async (name) => new File(ensureSafetyCopyDirectory(), name).delete(),
};

export const expoFileService: FileService = {
  pickFiles,
  pickDirectory,
  shareFile,
  deleteSharedFiles: async () => ensureShareDirectory().delete(),
  safetyCopyDirectory,
};
