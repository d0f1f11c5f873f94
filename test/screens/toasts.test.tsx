import { screen } from '@testing-library/react-native'

import { chooseFromMenu } from '../support/fileGestures'
import { tap } from '../support/gestures'
import { startNas } from '../support/nas'
import { openFolder } from '../support/renderApp'

test('the toast of a failed job stays when a sheet opens', async () => {
  const nas = await startNas()
  nas.files.write('/docs/a.txt', 'A')
  nas.inject({ api: 'FileStation.Compress', method: 'start' }, { kind: 'error', code: 407 })
  await openFolder(nas, '/docs')
  await chooseFromMenu('a.txt', 'Compress')
  await screen.findByRole('status')

  await tap('View and sort')

  expect(screen.getByRole('status')).toHaveTextContent(/permission/i)
})
