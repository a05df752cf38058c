import { createBmpDataUri } from './bmpDataUri';

test('precedes the pixels with the header of a top-down 24-bit BMP file', () => {
  const pixels = Buffer.from(Array.from({ length: 4 * 2 * 3 }, (_, index) => index));

  const [prefix, base64] = createBmpDataUri(4, 2, pixels.toString('base64')).split(',');

  const fileHeader = '424d' + '4e000000' + '00000000' + '36000000';
  const infoHeader =
    '28000000' + '04000000' + 'feffffff' + '0100' + '1800' + '00000000' + '18000000';
  expect(prefix).toBe('data:image/bmp;base64');
  expect(Buffer.from(base64, 'base64').toString('hex')).toBe(
    fileHeader + infoHeader + '00'.repeat(16) + pixels.toString('hex'),
  );
});
