import { serverAddress } from '../../src/utils/serverAddress';

test.each([
  ['permits.example.org', 'https://permits.example.org'],
  [' HTTP://192.168.1.5:3000/ ', 'http://192.168.1.5:3000'],
  ['https://example.org/Mining/api/', 'https://example.org/Mining'],
  ['ftp://example.org', null],
  ['two words', null],
])('%j is %j', (typed, address) => {
  expect(serverAddress(typed)).toBe(address);
});
