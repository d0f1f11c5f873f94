import { screen, waitFor } from '@testing-library/react-native'

import { MAX_TEXT_BYTES } from '@/lib/preview/previewLimits'

import { tap } from '../support/gestures'
import { startNas } from '../support/nas'
import { openFolder } from '../support/renderApp'

async function tapFileHolding(content: string) {
  const nas = await startNas()
  nas.files.write('/docs/a.json', content)
  const { phone } = await openFolder(nas, '/docs')
  await tap('a.json')
  return { nas, phone }
}

describe('a text preview', () => {
  test('is offered before Download and Open in…', async () => {
    await tapFileHolding('[]')

    const offered = await screen.findAllByText(/^(Preview|Download|Open in…)$/)

    expect(offered.map((label) => label.props.children)).toEqual([
      'Preview',
      'Download',
      'Open in…',
    ])
  })

  test.each([
    ['looks like an error of DSM', '{"error":{"code":119},"success":false}', /"code":119/],
    ['is empty', '', 'This file is empty'],
    ['is not text', 'PK\x03\x04\0\0', 'This file is not UTF-8 text'],
  ])('shows the truth about a file that %s', async (_case, content, shown) => {
    await tapFileHolding(content)

    await tap('Preview')

    expect(await screen.findByText(shown)).toBeOnTheScreen()
  })

  test('mounts only a little of one line of 1 MiB', async () => {
    await tapFileHolding('x'.repeat(MAX_TEXT_BYTES))

    await tap('Preview')

    expect((await screen.findAllByTestId('text-block')).length).toBeLessThan(30)
  })

  test('offers Download for a file that is too big', async () => {
    const { phone } = await tapFileHolding('x'.repeat(MAX_TEXT_BYTES + 1))
    await tap('Preview')
    await screen.findByText('This file is over the preview limit of 1 MiB')

    await tap('Download')

    await waitFor(() => expect(phone.files.downloadedNames()).toEqual(['a.json']))
  })

  test('says when the account may not read the file', async () => {
    const { nas } = await tapFileHolding('[]')
    nas.files.setAccess('/docs/a.json', 'none')

    await tap('Preview')

    expect(await screen.findByText(/not be allowed/)).toBeOnTheScreen()
  })

  test('loads after Try again when the NAS is back', async () => {
    const { nas } = await tapFileHolding('[1, 2]')
    nas.setReachability('dropping')
    await tap('Preview')
    await screen.findByText('Could not open this file')
    nas.setReachability('up')

    await tap('Try again')

    expect(await screen.findByText('[1, 2]')).toBeOnTheScreen()
  })
})
