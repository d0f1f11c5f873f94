import { screen, waitFor } from '@testing-library/react-native'

import { MAX_TEXT_BYTES } from '@/lib/preview/previewLimits'

import { tap, type } from '../support/gestures'
import { startNas } from '../support/nas'
import { openFolder } from '../support/renderApp'

async function listFileHolding(content) {
  const nas = await startNas()
  nas.files.write('/docs/a.json', content)
  const { phone } = await openFolder(nas, '/docs')
  await screen.findByText('a.json')
  return { nas, phone }
}

async function openFileHolding(content) {
  const app = await listFileHolding(content)
  await tap('a.json')
  return app
}

async function editTo(text: string) {
  const app = await openFileHolding('[1]')
  await tap('Edit')
  await type('Text of a.json', text)
  return app
}

describe('a text preview', () => {
  test.each([
    ['looks like an error of DSM', '{"error":{"code":119},"success":false}', /"code":119/],
    ['is empty', '', 'This file is empty'],
    ['is not text', 'PK\x03\x04\0\0', 'This file is not UTF-8 text'],
    ['is in Windows-1252', Buffer.from('Grüße', 'latin1'), /not UTF-8, so some characters/],
  ])('shows the truth about a file that %s', async (_case, content, shown) => {
    await openFileHolding(content)

    expect(await screen.findByText(shown)).toBeOnTheScreen()
  })

  test('reads a file in the encoding that the user chooses', async () => {
    await openFileHolding(Buffer.from('Grüße', 'latin1'))

    await tap('Encoding')
    await tap(/^Western European/)

    expect(await screen.findByText('Grüße')).toBeOnTheScreen()
  })

  test('mounts only a little of one line of 1 MiB', async () => {
    await openFileHolding('x'.repeat(MAX_TEXT_BYTES))

    expect((await screen.findAllByTestId('text-block')).length).toBeLessThan(30)
  })

  test('offers Download for a file that is too big', async () => {
    const { phone } = await openFileHolding('x'.repeat(MAX_TEXT_BYTES + 1))
    await screen.findByText('This file is over the preview limit of 1 MiB')

    await tap('Download')

    await waitFor(() => expect(phone.files.downloadedNames()).toEqual(['a.json']))
  })

  test('says when the account may not read the file', async () => {
    const { nas } = await listFileHolding('[]')
    nas.files.setAccess('/docs/a.json', 'none')

    await tap('a.json')

    expect(await screen.findByText(/not be allowed/)).toBeOnTheScreen()
  })

  test('loads after Retry when the NAS is back', async () => {
    const { nas } = await listFileHolding('[1, 2]')
    nas.setReachability('dropping')
    await tap('a.json')
    await screen.findByText('Could not open this file')
    nas.setReachability('up')

    await tap('Retry')

    expect(await screen.findByText('[1, 2]')).toBeOnTheScreen()
  })
})

describe('the editor', () => {
  test('returns to the preview with the saved text', async () => {
    await editTo('[2]')

    await tap('Save')

    expect(await screen.findByTestId('text-block')).toHaveTextContent('[2]')
  })

  test('keeps the text when the save fails', async () => {
    const { nas } = await editTo('[2]')
    nas.setReachability('dropping')

    await tap('Save')

    await screen.findByText(/^The server did not answer/)
    expect(screen.getByLabelText('Text of a.json')).toHaveDisplayValue('[2]')
  })

  test('offers to save a copy of a file that has changed on the NAS', async () => {
    const { nas } = await editTo('[2]')
    nas.files.write('/docs/a.json', '[1, 3]')

    await tap('Save')
    await tap('Save a copy')

    expect(await screen.findByText('Saved “a (2).json”')).toBeOnTheScreen()
  })

  test('reports a save that fails after the editor was left', async () => {
    const { nas } = await editTo('[2]')
    nas.files.write('/docs/a.json', '[1, 3]')
    const check = nas.inject({ method: 'getinfo' }, { kind: 'holdReply' })
    await tap('Save')
    await screen.findByRole('button', { name: 'Save', busy: true })
    await tap('Back')

    check.release()

    expect(await screen.findByText(/kept as a draft/)).toBeOnTheScreen()
  })

  test('goes on with a draft that was kept', async () => {
    await editTo('[2]')
    await tap('Back')
    await tap(/^Keep as a draft/)

    await tap('Continue')

    expect(screen.getByLabelText('Text of a.json')).toHaveDisplayValue('[2]')
  })

  test("starts from the file's text after a draft was discarded", async () => {
    await editTo('[2]')
    await tap('Back')
    await tap('Discard changes')

    await tap('Edit')

    expect(screen.getByLabelText('Text of a.json')).toHaveDisplayValue('[1]')
  })

  test('says why it does not take a file', async () => {
    await openFileHolding('a\r\nb\n')

    await tap('Edit')

    expect(await screen.findByText(/mixes line endings/)).toBeOnTheScreen()
  })
})
