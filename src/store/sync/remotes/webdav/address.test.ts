import { readAddress } from './address';

test.each([
  'https://dav.example.com/dav/%E6%B3%95%20%E5%BE%8B/',
  ' https://dav.example.com/dav/法 律\n',
  'dav.example.com/dav/法 律/',
  'HTTPS://DAV.Example.com:443/dav/法 律//',
  'https：//dav。example。com/dav/法 律',
])('%j is one address', (typed) => {
  expect(readAddress(typed)).toEqual({ url: 'https://dav.example.com/dav/%E6%B3%95%20%E5%BE%8B/' });
});

test.each([
  ['http://dav.example.com/', 'notHttps'],
  ['http://127.0.0.1.example.com/', 'notHttps'],
  ['ftp://localhost/', 'notHttps'],
  ['http://localhost@example.com/', 'hasPassword'],
  ['https://me:secret@example.com/', 'hasPassword'],
  ['', 'notAnAddress'],
  ['my notes', 'notAnAddress'],
  ['https://example.com/?page=1', 'notAnAddress'],
])('%j is refused as %s', (typed, fault) => {
  expect(readAddress(typed)).toEqual({ fault });
});

test('plain HTTP is allowed on loopback', () => {
  expect(readAddress('http://127.0.0.1:8080')).toEqual({ url: 'http://127.0.0.1:8080/' });
});

test.each(['https://网盘.例子.中国/dav/', 'https://BÜCHER.example/dav/'])(
  '%j is spelt as a reply will spell it',
  (typed) => {
    expect(readAddress(typed)).toEqual({ url: new URL(typed).href });
  },
);
