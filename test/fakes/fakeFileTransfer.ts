import type { FileTransfer, PickedFile } from '@/lib/services';

export interface FakeFileTransfer extends FileTransfer {
  sharedFiles: { fileName: string; text: string }[];
  /** Sets the file that the picker returns. Without one, the user cancels. */
  setPickedFile: (text: string) => void;
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const sharedFiles: FakeFileTransfer['sharedFiles'] = [];
  let pickedFile: PickedFile | undefined;
  return {
    sharedFiles,
    shareFile(fileName, text) {
      sharedFiles.push({ fileName, text });
      return Promise.resolve();
    },
    pickFile: () => Promise.resolve(pickedFile),
    setPickedFile(text) {
      pickedFile = { sizeBytes: Buffer.byteLength(text), readText: () => Promise.resolve(text) };
    },
  };
}
