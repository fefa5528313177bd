import type { InputFile, OutputFile } from '@/lib/files/file';
import type { FileService, PrivateDirectory } from '@/services/app-services';

function createInputFile(file: File): InputFile {
  return {
    name: file.name,
    byteLength: file.size,
    modifiedAt: new Date(file.lastModified).toISOString(),
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function createBlob(file: OutputFile): Blob {
  return new Blob([file.bytes.slice()], { type: file.mimeType });
}

function pickFiles({ allowMultiple }: { allowMultiple: boolean }): Promise<InputFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: allowMultiple });
    input.onchange = () => resolve([...(input.files ?? [])].map(createInputFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function downloadFile(file: OutputFile): Promise<void> {
  const href = URL.createObjectURL(createBlob(file));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

async function openSafetyCopyDirectory(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('safety-copies', { create: true });
}

const safetyCopyDirectory: PrivateDirectory = {
  async writeFile(file) {
    const fileHandle = await (await openSafetyCopyDirectory()).getFileHandle(file.name, { create: true });
    await createBlob(file)
      .stream()
      .pipeTo(await fileHandle.createWritable());
  },
  async listFiles() {
    const files: InputFile[] = [];
    for await (const handle of (await openSafetyCopyDirectory()).values()) {
      if (handle instanceof FileSystemFileHandle) files.push(createInputFile(await handle.getFile()));
    }
    return files;
  },
  deleteFile: async (name) => (await openSafetyCopyDirectory()).removeEntry(name),
};

/** Sharing and saving to a directory both download the file, and leave no temporary file to delete. */
export const browserFileService: FileService = {
  pickFiles,
  pickDirectory: async () => ({ writeFile: downloadFile }),
  shareFile: downloadFile,
  deleteSharedFiles: async () => undefined,
  safetyCopyDirectory,
};
