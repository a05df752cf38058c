import { getDocumentAsync } from 'expo-document-picker';

import type { FileTransfer } from '@/lib/services';

/** Replaces the share sheet with a download. */
export const browserFileTransfer: FileTransfer = {
  async shareFile(fileName, text) {
    const anchor = document.createElement('a');
    anchor.href = `data:application/json;charset=utf-8,${encodeURIComponent(text)}`;
    anchor.download = fileName;
    anchor.click();
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
};
