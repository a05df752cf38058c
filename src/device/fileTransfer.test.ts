import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileTransfer } from './fileTransfer';

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('shares the latest text when the file name is reused', async () => {
  await fileTransfer.shareFile('buttons.json', '{"text":"A longer first export"}');

  await fileTransfer.shareFile('buttons.json', '{"text":"ようこそ"}');

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).text()).toBe('{"text":"ようこそ"}');
  expect(options.mimeType).toBe('application/json');
});

test('reads a picked file whose provider reports no size', async () => {
  const file = new File(Paths.cache, 'picked.json');
  file.write('ようこそ');
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });

  const pickedFile = await fileTransfer.pickFile();

  expect(pickedFile.sizeBytes).toBe(12);
  expect(await pickedFile.readText()).toBe('ようこそ');
});

test('replaces the invalid bytes of a picked file that is not text', async () => {
  const file = new File(Paths.cache, 'picture.png');
  file.write(Uint8Array.of(0x89, 0x50, 0x4e, 0x47));
  jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('Unknown text encoding'));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });

  const pickedFile = await fileTransfer.pickFile();

  expect(await pickedFile.readText()).toBe('\uFFFDPNG');
});

test('resolves with undefined when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileTransfer.pickFile()).toBeUndefined();
});
