import {isImageUrl, parseGyazoPermalink} from '../../src/utils/image_url';

const id = '0123456789abcdef0123456789abcdef';

test.each([
  [`https://gyazo.com/${id}`, `https://gyazo.com/${id}`],
  [`http://gyazo.com/${id}`, `https://gyazo.com/${id}`],
  [`https://my-team.gyazo.com/${id}`, `https://my-team.gyazo.com/${id}`],
])('permalink %s is parsed as %s', (value, expected) => {
  expect(parseGyazoPermalink(value)).toBe(expected);
});

test.each([
  [undefined],
  [null],
  [[`https://gyazo.com/${id}`]],
  ['https://gyazo.com/'],
  [`https://notgyazo.com/${id}`],
  [`https://gyazo.com.example/${id}`],
  [`https://gyazo.com@img.example/${id}`],
  [`https://gyazo.com/${id}] [page`],
  [`https://gyazo.com/${id}\n`],
  ['https://img.example/abc.png'],
])('%j is not a permalink', value => {
  expect(parseGyazoPermalink(value)).toBeNull();
});

test.each([
  `https://gyazo.com/${id}`,
  `https://my-team.gyazo.com/${id}`,
  'https://img.example/abc.png',
  'https://img.example/abc.JPEG?type=thumbnail',
  'https://scrapbox.io/files/0123456789abcdef01234567.jpg',
  'http://localhost:4010/files/0123456789abcdef01234567.jpg',
  'http://127.0.0.1:4010/files/0123456789abcdef01234567.jpeg',
])('%s is an image URL', url => {
  expect(isImageUrl(url)).toBe(true);
});

test.each([
  undefined,
  '',
  '/files/abc.png',
  'file:///abc.png',
  'http://img.example/abc.png',
  'http://localhost.example/abc.png',
  'https://abc.png',
  'https://user@img.example/abc.png',
  'https://img.example/abc',
  'https://img.example/abc.pdf',
  'https://img.example/a b.png',
  'https://img.example/a\u3000b.png',
  'https://img.example/`a`.png',
  'https://img.example/a.png][b.png',
  'https://img.example/abc.png\n',
])('%j is not an image URL', url => {
  expect(isImageUrl(url)).toBe(false);
});
