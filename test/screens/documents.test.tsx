import { screen, waitFor } from '@testing-library/react-native'

import { tap } from '../support/gestures'
import { startNas } from '../support/nas'
import { openFolder } from '../support/renderApp'

const PDF = { name: 'a.pdf', content: 'pages' }

async function listDocument() {
  const nas = await startNas()
  nas.files.write('/docs/a.pdf', PDF.content)
  const { phone } = await openFolder(nas, '/docs')
  return { nas, files: phone.files }
}

test("one tap opens a document in the system's viewer", async () => {
  const { files } = await listDocument()

  await tap('a.pdf')

  await waitFor(() => expect(files.viewed).toEqual([PDF]))
})

test("Download stays at hand beneath the system's viewer", async () => {
  const { files } = await listDocument()
  await tap('a.pdf')
  await waitFor(() => expect(files.viewed).toHaveLength(1))

  await tap('Download')

  await waitFor(() => expect(files.downloadedNames()).toEqual(['a.pdf']))
})

test('Open in… puts nothing in Downloads', async () => {
  const { files } = await listDocument()
  await tap('a.pdf')

  await tap('Open in…')

  await waitFor(() => expect(files.shared).toEqual([PDF]))
  expect(files.downloadedNames()).toEqual([])
})

test('a document opens at the next tap after a stuck fetch was cancelled', async () => {
  const { nas, files } = await listDocument()
  nas.inject({ api: 'FileStation.Download' }, { kind: 'holdReply' })
  await tap('a.pdf')
  await waitFor(() => expect(nas.callsTo('FileStation.Download', 'download')).toHaveLength(1))
  await tap('Cancel')

  await tap('a.pdf')

  await waitFor(() => expect(files.viewed).toEqual([PDF]))
})

test('a document opens after Try again when the NAS is back', async () => {
  const { nas, files } = await listDocument()
  await screen.findByText('a.pdf')
  nas.setReachability('dropping')
  await tap('a.pdf')
  await screen.findByText(/^The server did not answer/)
  nas.setReachability('up')

  await tap('Try again')

  await waitFor(() => expect(files.viewed).toEqual([PDF]))
})
