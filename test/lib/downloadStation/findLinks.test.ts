import { findLinks } from '@/lib/downloadStation/findLinks'

const WEB = 'https://mirror.example/a.iso'
const OTHER = 'ftp://mirror.example/b.iso'
const BRACKETED = 'https://mirror.example/x_(1),2.iso'
const MAGNET = 'magnet:?xt=urn:btih:abc&dn=Sintel&tr=http://tracker.example/announce'

const manyLinks = (count) =>
  Array.from({ length: count }, (_, index) => `${WEB}?${index}`).join(' ')

test.each([
  ['a title before it', `Debian 13 – Download\n${WEB}`, [WEB]],
  ['a full stop after it', `Get it from ${WEB}.`, [WEB]],
  ['a sentence around it', `Have you seen ${WEB}?! It is free`, [WEB]],
  ['brackets around it', `Debian (${WEB}).`, [WEB]],
  ['angle brackets', `<${WEB}>`, [WEB]],
  ['quotes', `“${WEB}” or '${OTHER}'`, [WEB, OTHER]],
  ['Markdown', `[${WEB}](${WEB})`, [WEB]],
  ['Chinese punctuation', `下载${WEB}，谢谢。`, [WEB]],
  ['a capital scheme', `See HTTPS://mirror.example/a.iso`, [WEB]],
  ['brackets and a comma inside', `Part one: ${BRACKETED}, thanks`, [BRACKETED]],
  [
    'its own last bracket',
    '(see https://wiki.example/Sintel_(film))',
    ['https://wiki.example/Sintel_(film)'],
  ],
  ['a link inside a magnet', `Sintel ${MAGNET}`, [MAGNET]],
  ['several links', `${WEB} and ${MAGNET}\r\n${OTHER}`, [WEB, MAGNET, OTHER]],
  ['a semicolon between links', `${WEB};${OTHER}`, [WEB, OTHER]],
  ['a file named after it', `Get ${WEB}, and see notes.txt`, [WEB]],
  ['a remark in wide brackets', `下载${WEB}【推荐】`, [WEB]],
  [
    'a site named after it',
    'https://news.example/story via example.com',
    ['https://news.example/story'],
  ],
  ['links that iOS joined', `${WEB},${OTHER}`, [WEB, OTHER]],
])('links are found in text with %s', (_, text, links) => {
  expect(findLinks(text)).toEqual(links)
})

test('a link that is shared by itself keeps its last mark', () => {
  expect(findLinks('https://wiki.example/Yahoo!\n')).toEqual(['https://wiki.example/Yahoo!'])
})

test.each(['', 'hello', 'sftp://mirror.example/a', 'Links begin with https://, as a rule'])(
  '"%s" is said to contain no link',
  (text) => {
    expect(() => findLinks(text)).toThrow(/no http, https, ftp or magnet link/)
  },
)

test('20 links are accepted', () => {
  expect(findLinks(manyLinks(20))).toHaveLength(20)
})

test('21 links are refused', () => {
  expect(() => findLinks(manyLinks(21))).toThrow('Share at most 20 links at once. There are 21.')
})

test('a link over 8 KiB is refused', () => {
  expect(() => findLinks(`See ${WEB.padEnd(8193, 'a')}`)).toThrow('The link is longer than 8 KiB.')
})

test('256 KiB of text is searched to its end', () => {
  expect(findLinks(` ${WEB}`.padStart(256 * 1024, 'prose '))).toEqual([WEB])
})

test('one byte more is refused', () => {
  expect(() => findLinks(` ${WEB}`.padStart(256 * 1024 + 1, 'prose '))).toThrow(/256 KiB/)
})

test('a magnet with spaces in its name keeps its trackers', () => {
  expect(findLinks('magnet:?xt=urn:btih:aaaa&dn=Big Buck Bunny&tr=udp://t.example:80')).toEqual([
    'magnet:?xt=urn:btih:aaaa&dn=Big%20Buck%20Bunny&tr=udp://t.example:80',
  ])
})

test.each([
  ['https://mirror.example/My File.zip', 'https://mirror.example/My%20File.zip'],
  [
    'Title\nhttps://mirror.example/A b/v1.2 c.7z?x=1',
    'https://mirror.example/A%20b/v1.2%20c.7z?x=1',
  ],
  ['看 https://mirror.example/【字幕】ep1.mkv。', 'https://mirror.example/【字幕】ep1.mkv'],
  ['magnet:?xt=urn:btih:aaaa&dn=Big Buck', 'magnet:?xt=urn:btih:aaaa&dn=Big%20Buck'],
])('the name in %j stays whole', (text, link) => {
  expect(findLinks(text)).toEqual([link])
})

test.each([
  'Get https://mirror.example/My File.zip today',
  'https://mirror.example/The.Big Film.mkv',
])('"%s" is refused rather than cut at its space', (text) => {
  expect(() => findLinks(text)).toThrow(/cannot tell where the link ends/)
})
