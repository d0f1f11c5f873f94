import fs from 'node:fs'

import { Platform } from 'react-native'

import { shareAsFile } from '@/stores/cloud/exportList'

import { adapters, libraries, pickDocument, startOnAdapters } from './startOnAdapters'
import { answering } from '../../stores/transfers/startTransfers'
import {
  nativeFileSystem,
  placeFile,
  readFile,
} from '../../support/doubles/fileSystem/nativeFileSystem'
import { codedError, realPathOf } from '../../support/doubles/fileSystem/nativePaths'

const { localFiles, fileDialogs } = adapters

test.each([
  ['IMG_1.HEIC', 'IMG_1.HEIC'],
  [null, '0F3A.heic'],
])('a photo that the picker calls %s is uploaded as %s', async (fileName, name) => {
  const app = await startOnAdapters()
  const uri = placeFile('file:///app/cache/ImagePicker/0F3A.heic', 'photo')
  libraries.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri, fileName }] })
  await app.transfers.upload(app.docs, await fileDialogs.pickPhotos(), answering())
  await app.settled()
  expect(app.onNas()).toEqual({ [name]: 'photo' })
})

async function pickPhotoWith(exif: object | null) {
  const uri = placeFile('file:///app/cache/ImagePicker/0F3A.heic', 'photo')
  libraries.launchImageLibraryAsync.mockImplementationOnce(async (options) => ({
    assets: [{ uri, exif: options.exif ? exif : null }],
  }))
  const [photo] = await fileDialogs.pickPhotos()
  return photo
}

test.each([
  ['in its own time zone', '+09:00', Date.UTC(2021, 6, 4, 9, 30, 5)],
  ["in the phone's time zone if it names none", undefined, +new Date(2021, 6, 4, 18, 30, 5)],
])('a photo keeps the time at which it was taken, %s', async (_case, zone, mtime) => {
  const exif = { DateTimeOriginal: '2021:07:04 18:30:05', OffsetTimeOriginal: zone }
  expect(await pickPhotoWith(exif)).toMatchObject({ mtime })
})

test.each([null, { DateTimeOriginal: '0000:00:00 00:00:00' }])(
  'a photo whose EXIF is %j gets the date of its copy',
  async (exif) => {
    expect((await pickPhotoWith(exif)).mtime).toBeGreaterThan(Date.UTC(2025, 0, 1))
  },
)

test('a cancelled picker gives no files', async () => {
  libraries.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null })
  expect(await fileDialogs.pickDocuments({ multiple: false })).toEqual([])
})

test('a picked document can be read as text', async () => {
  const { picked } = await pickDocument('servers.json', '{}')
  expect(await localFiles.readText(picked.uri)).toBe('{}')
})

test('a document whose size the picker does not know is measured', async () => {
  const { picked } = await pickDocument('a.txt', 'text', { size: null })
  expect(picked.size).toBe(4)
})

test('a text is shared as a local file with its name', async () => {
  await shareAsFile(adapters, 'my servers [1].json', '{}')
  const [uri] = libraries.shareAsync.mock.lastCall
  expect([uri, readFile(uri).toString()]).toEqual([
    'file:///app/cache/scratch/my%20servers%20%5B1%5D.json',
    '{}',
  ])
})

test.each(['cache/../documents', 'cache/', 'content://provider/document/a.txt'])(
  '%s cannot be removed',
  (path) => {
    expect(() => localFiles.remove(path)).toThrow("not one of the app's own")
  },
)

if (Platform.OS === 'android') {
  describe('on Android', () => {
    const FOLDER = 'content://provider/tree/Films'

    test.each([4, null])('a picked document of size %s stays where it is', async (size) => {
      const { originalUri } = await pickDocument('a.txt', 'text', { size })
      expect(readFile(originalUri).toString()).toBe('text')
    })

    test('saving to a folder replaces nothing there', async () => {
      placeFile(`${FOLDER}/a.txt`, 'first')
      placeFile(`${FOLDER}/a%20(2).txt`, 'second')
      localFiles.writeText('documents/Downloads/a.txt', 'third')
      nativeFileSystem.pickDirectoryAsync.mockResolvedValueOnce({ uri: FOLDER })
      await fileDialogs.saveToFolder!(['documents/Downloads/a.txt'])
      expect(fs.readdirSync(realPathOf(FOLDER)).sort()).toEqual(['a (2).txt', 'a (3).txt', 'a.txt'])
    })

    test('cancelling the choice of a folder is no error', async () => {
      nativeFileSystem.pickDirectoryAsync.mockRejectedValueOnce(codedError('ERR_PICKER_CANCELLED'))
      expect(await fileDialogs.saveToFolder!(['documents/Downloads/a.txt'])).toBe(false)
    })
  })
}
