import { fileKindOf } from '@/lib/files/fileKinds'

test.each([
  ['Dockerfile', 'text'],
  ['Dockerfile.dev', 'text'],
  ['README', 'text'],
  ['.env', 'text'],
  ['.env.local', 'text'],
  ['stack.env', 'text'],
  ['.bashrc', 'text'],
  ['.gitignore', 'text'],
  ['README.pdf', 'document'],
  ['IMG_1.JPG', 'image'],
  ['._IMG_1.jpg', 'other'],
  ['.DS_Store', 'other'],
  ['readmeister', 'other'],
])('%s is of the kind %s', (name, kind) => {
  expect(fileKindOf({ name, isDir: false })).toBe(kind)
})
