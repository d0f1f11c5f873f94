import { adapters, takeSharedFiles } from './startOnAdapters'
import { placeFile } from '../../support/doubles/fileSystem/nativeFileSystem'

const { localFiles } = adapters

describe("a file in the iOS extension's app group", () => {
  function sharedVideo() {
    const path = placeFile('file:///group/1A2B.mov', 'video')
    return { path, fileName: 'Ferry.mov', thumbnail: placeFile('file:///group/1A2B.jpg', 'still') }
  }

  test("becomes the app's own, under its real name", async () => {
    const { files } = await takeSharedFiles([sharedVideo()])

    expect(files).toMatchObject([{ name: 'Ferry.mov', size: 5 }])
    expect(await localFiles.readText(files[0].uri)).toBe('video')
  })

  test('leaves nothing behind there', async () => {
    const video = sharedVideo()
    await takeSharedFiles([video])

    expect([video.path, video.thumbnail].map(localFiles.sizeOf)).toEqual([null, null])
  })
})

describe('a file on Android', () => {
  const PHOTO = {
    contentUri: 'content://media/external/images/7',
    fileName: 'a.jpg',
    fileSize: '5',
  }

  test('comes by its content URI, without the stray pair that follows it', async () => {
    expect(await takeSharedFiles([PHOTO, ['type', 'file']])).toEqual({
      files: [{ uri: PHOTO.contentUri, name: 'a.jpg', size: 5, mtime: 0 }],
      lostCount: 0,
    })
  })

  test("does not leave the library's copy in the cache", async () => {
    placeFile('file:///app/cache/a.jpg', 'photo')
    await takeSharedFiles([{ ...PHOTO, filePath: '/app/cache/a.jpg' }])

    expect(localFiles.exists('cache/a.jpg')).toBe(false)
  })

  test.each([
    'file:///app/documents/cloud-backup.json',
    'content://app.farbay.FileSystemFileProvider/files/cloud-backup.json',
    'content://0@app.farbay.FileSystemFileProvider/files/cloud-backup.json',
  ])("is refused if it is one of the app's own: %s", async (contentUri) => {
    expect(await takeSharedFiles([{ ...PHOTO, contentUri }])).toEqual({ files: [], lostCount: 1 })
  })
})
