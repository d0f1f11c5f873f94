import fc from 'fast-check'

import { readLines, withoutPassword, withoutTitles } from '@/lib/downloadStation/links'

const WEB = 'https://mirror.example/a.iso'
const MAGNET = 'magnet:?xt=urn:btih:abc&dn=Sintel&tr=udp://tracker.example:80'

const lines = (count) => Array.from({ length: count }, (_, index) => `${WEB}?${index}`).join('\n')

test.each([
  ['line feeds', `${WEB}\n${MAGNET}`],
  ['Windows line ends', `${WEB}\r\n${MAGNET}\r\n`],
  ['bare carriage returns', `${WEB}\r${MAGNET}`],
  ['blank lines', `\n\n${WEB}\n \t\n${MAGNET}\n\n`],
  ['stray spaces', `  ${WEB}\u00a0\n\t${MAGNET} `],
  ['invisible marks', `\ufeff${WEB}\u200b\n\u200e${MAGNET}`],
  ['capital schemes', `${WEB.replace('https', 'HTTPS')}\n${MAGNET.replace('m', 'M')}`],
  ['a comma between links', `${WEB},${MAGNET}`],
  ['a semicolon between links', `${WEB}; ${MAGNET}`],
  ['a repeat', `${WEB}\n${MAGNET}\n${WEB}`],
])('text with %s reads as clean text does', (_, text) => {
  expect(readLines(text)).toEqual({ links: [WEB, MAGNET], skipped: [] })
})

test.each([
  'http://mirror.example/a,b.iso',
  'https://mirror.example/Get?File=A&part=1+2#top',
  'ftp://user:secret@mirror.example/影片.mkv',
  'https://mirror.example/x_(1).',
])('%s is kept exactly', (link) => {
  expect(readLines(link).links).toEqual([link])
})

test.each([
  ['hello', /must start with/],
  [`Debian ${WEB}`, /must start with/],
  ['sftp://mirror.example/a.iso', /must start with/],
  ['magnet:xt=urn:btih:abc', /must start with/],
  ['https://', /not complete/],
  [`${WEB} ${MAGNET}`, /one link and nothing else/],
])('the line "%s" is skipped with its reason', (line, reason) => {
  expect(readLines(`${WEB}\n${line}`)).toEqual({
    links: [WEB],
    skipped: [{ line, reason: expect.stringMatching(reason) }],
  })
})

test('blank text asks for a link', () => {
  expect(() => readLines(' \n ')).toThrow('Enter a link first.')
})

test('20 lines are accepted, however many blank ones lie between', () => {
  expect(readLines(lines(20).replaceAll('\n', '\n\n')).links).toHaveLength(20)
})

test('a title above 20 links does not count as one', () => {
  expect(readLines(`Season 1\n${lines(20)}`).links).toHaveLength(20)
})

test('21 links are refused', () => {
  expect(() => readLines(lines(21))).toThrow('Add at most 20 links at once. There are 21.')
})

test('a link of 8 KiB is accepted', () => {
  expect(readLines(WEB.padEnd(8192, 'a')).links).toHaveLength(1)
})

test('a link one byte over 8 KiB is skipped', () => {
  expect(readLines(`${WEB.padEnd(8191, 'a')}é`).skipped).toMatchObject([
    { reason: 'The link is longer than 8 KiB.' },
  ])
})

test('any web address comes back unchanged', () => {
  const addresses = fc.webUrl({ withQueryParameters: true, withFragments: true })

  fc.assert(
    fc.property(addresses, (link) => expect(readLines(` ${link}\r\n`).links).toEqual([link])),
    { seed: 1 },
  )
})

test.each([
  ['Sintel, the open film https://a.example/1', 'https://a.example/1'],
  ['One: HTTPS://a.example/1\r\nTwo:\tmagnet:?xt=2', 'HTTPS://a.example/1\r\nmagnet:?xt=2'],
])('pasting %j leaves the titles out', (pasted, links) => {
  expect(withoutTitles(pasted)).toBe(links)
})

test.each(['https://a.example/1 https://a.example/2', 'hello\nhttps://a.example/1'])(
  'pasting %j loses nothing',
  (pasted) => {
    expect(withoutTitles(pasted)).toBe(pasted)
  },
)

test.each([
  'secret',
  'pass#7',
  'what?',
  'a/b',
  'p@ss',
  '12#34',
  'a:b',
  '12/34',
  'p@ss/word',
  'end/',
])('the password %s is taken out of a link', (password) => {
  expect(withoutPassword(`ftp://me:${password}@host:21/a@2x.iso`)).toBe('ftp://me@host:21/a@2x.iso')
})

test.each(['nas', 'ftp.example.org:21', '192.0.2.7', '[2001:db8::1]'])(
  'a password that looks like a port is taken out before the host %s',
  (host) => {
    expect(withoutPassword(`ftp://me:12/34@${host}/a.iso`)).toBe(`ftp://me@${host}/a.iso`)
  },
)

test.each([
  'https://host:8443/a@2x.png',
  'https://host:8443/tool@1.2/a.js',
  'https://host:8443/@scope/a.tgz',
  'http://[2001:db8::1]/a@b',
  `${MAGNET}&x=a@b`,
])('%s has no password to take out', (link) => {
  expect(withoutPassword(link)).toBe(link)
})
