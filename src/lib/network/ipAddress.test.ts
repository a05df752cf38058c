import { parseIpAddress } from './ipAddress';

test.each([
  ['clean input', '192.168.1.40'],
  ['surrounding spaces', ' 192.168.1.40\u3000\n'],
  ['full-width digits and dots', '１９２．１６８．１．４０'],
  ['commas', '192,168,1,40'],
  ['ideographic full stops', '192。168。1｡40'],
  ['leading zeros, as decimal', '192.168.001.040'],
])('accepts %s', (_title, input) => {
  expect(parseIpAddress(input)).toBe('192.168.1.40');
});

test.each(['0.0.0.0', '255.255.255.255'])('accepts the boundary %s', (input) => {
  expect(parseIpAddress(input)).toBe(input);
});

test.each([
  '',
  '192.168.1',
  '192.168.1.40.1',
  '192.168.1.',
  '192.168.1.256',
  '192.168.1.-1',
  '192.168.1.1e1',
  '192.168.1.0x1',
  '192.168.1.4 0',
  '192.168.1.40:8765',
  'http://192.168.1.40',
  'pepper.local',
  '::1',
])('rejects "%s"', (input) => {
  expect(parseIpAddress(input)).toBeUndefined();
});
