import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from '@/lib/services';

export const fileTransfer: FileTransfer = {
  async shareFile(fileName, text) {
    // The file stays in the cache: on Android the receiving app reads it after shareAsync resolves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // No MIME type filter: messaging apps and Android 9 label JSON application/octet-stream.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return undefined;
    }
    const file = new File(asset.uri);
    return {
      // The size comes from the copy, because a document provider can omit asset.size.
      sizeBytes: file.size,
      // On iOS, file.text() rejects for a file that is not Unicode text.
      readText: async () => new TextDecoder().decode(await file.bytes()),
    };
  },
};
