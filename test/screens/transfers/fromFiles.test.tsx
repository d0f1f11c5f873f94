import { screen, waitFor } from '@testing-library/react-native'

import { chooseFromMenu, openFiles } from '../../support/fileGestures'
import { longPress, shownNames, tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { openFolder } from '../../support/renderApp'
import { UPLOAD } from '../../support/transferFaults'

async function openDocs() {
  const nas = await startNas()
  nas.files.write('/docs/a.bin', 'old')
  const { phone } = await openFolder(nas, '/docs')
  return { nas, phone }
}

test('uploaded files appear in the folder', async () => {
  const { phone } = await openDocs()
  phone.files.pickNext({ name: 'a.bin', content: 'new' }, { name: 'b.bin', content: 'new' })
  await tap('Add')
  await tap('Upload files')
  await tap(/^Keep both/)

  await waitFor(() => expect(shownNames().sort()).toEqual(['a (2).bin', 'a.bin', 'b.bin']))
})

test('the header counts what is under way', async () => {
  const { nas, phone } = await openDocs()
  nas.inject(UPLOAD, { kind: 'holdRequest' })
  phone.files.pickNext({ name: 'IMG_1.jpg', content: 'photo' })
  await tap('Add')
  await tap('Upload photos and videos')

  expect(await screen.findByRole('button', { name: 'Transfers, 1 under way' })).toBeVisible()
})

test('the document picker is offered when the photo picker fails', async () => {
  const { phone } = await openDocs()
  phone.services.fileDialogs.pickPhotos = () => Promise.reject(new Error('No access'))
  phone.files.pickNext({ name: 'b.bin', content: 'new' })
  await tap('Add')
  await tap('Upload photos and videos')
  await tap('Pick files')

  expect(await screen.findByText('Uploaded “b.bin”')).toBeOnTheScreen()
})

test('a selection is downloaded from the bar', async () => {
  const { phone } = await openDocs()
  await longPress(/^a\.bin/)
  await tap('Download')

  await waitFor(() => expect(phone.files.downloadedNames()).toEqual(['a.bin']))
})

describe('downloading a folder', () => {
  async function chooseDownload() {
    const { phone } = await openFiles({ '/docs/box/a.txt': 'abc' })
    phone.files.state.freeBytes = 1024 ** 3
    await chooseFromMenu('box', 'Download')
    await screen.findByText('1 GiB on this phone')
    return phone
  }

  test('first shows its size beside the free space', async () => {
    await chooseDownload()

    expect(await screen.findByText('3 B in 1 file')).toBeOnTheScreen()
  })

  test.each([
    ['Download', 'box'],
    ['As a zip', 'box.zip'],
  ])('%s gives %s', async (choice, name) => {
    const phone = await chooseDownload()

    await tap(choice)

    await screen.findByText(`Downloaded “${name}” to “On this phone” in Files`)
    expect(phone.files.downloadedNames()).toEqual([name])
  })
})

test('Open in… hands another app the downloaded file', async () => {
  const { phone } = await openDocs()
  await tap(/^a\.bin/)
  await tap('Open in…')

  await waitFor(() => expect(phone.files.shared).toEqual([{ name: 'a.bin', content: 'old' }]))
})
