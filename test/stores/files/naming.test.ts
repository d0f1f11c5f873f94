import { startFileManager } from './fileManager'

test('a typed name is tidied before it is used', async () => {
  const { nas, files, at } = await startFileManager()

  await files.createFolder(at('/docs'), ' Cafe\u0301 ')

  expect(nas.files.names('/docs')).toEqual(['Caf\u00e9'])
})

test('a new folder cannot take a name that looks like one in use', async () => {
  const { files, at } = await startFileManager({ '/docs/e\u0301': 'A' })

  await expect(files.createFolder(at('/docs'), '\u00e9')).rejects.toThrow('Already exists')
})

test('a rename cannot take a name that looks like one in use', async () => {
  const { files, at } = await startFileManager({ '/docs/e\u0301': 'A', '/docs/b': 'B' })

  await expect(files.rename(at('/docs/b'), '\u00e9')).rejects.toThrow('Already exists')
})

test('a rename can change only the letter case', async () => {
  const { nas, files, at } = await startFileManager({ '/docs/a.txt': 'A' })

  await files.rename(at('/docs/a.txt'), 'A.txt')

  expect(nas.files.names('/docs')).toEqual(['A.txt'])
})

test('a name that is submitted unchanged keeps its trailing space', async () => {
  const { nas, files, at } = await startFileManager({ '/docs/a ': 'A' })

  await files.rename(at('/docs/a '), 'a ')

  expect(nas.files.names('/docs')).toEqual(['a '])
})

test('renaming an item that is gone says so', async () => {
  const { files, at } = await startFileManager()

  await expect(files.rename(at('/docs/gone'), 'b')).rejects.toThrow('no longer exists')
})
