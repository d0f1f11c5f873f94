import { screen, waitFor } from '@testing-library/react-native'

import type { SyncService } from '@/types/status'

import { pullToRefresh, tap } from './gestures'
import { openFolder } from './renderApp'
import { saveServer, type ServerChoices } from './saveServer'
import type { TestPhone } from './testPhone'
import type { FakeNas } from '../../dev/fakeNas'
import type { FakeInternet } from '../../dev/tls/fakeInternet'

export async function openSync(nas: { url: string }, choices?: Parameters<typeof openFolder>[2]) {
  const opened = await openFolder(nas, '/', choices)
  await screen.findByText('docs')
  await tap('Sync', 'tab')
  return opened
}

export function expectCard(service: SyncService, text: RegExp) {
  return waitFor(() => expect(screen.getByTestId(`${service}-state`)).toHaveTextContent(text))
}

/** Pulls to refresh, and waits for the spinner to stop. */
export async function refreshFully() {
  pullToRefresh()
  await waitFor(() => expect(screen.UNSAFE_queryAllByProps({ refreshing: true }).length).toBe(0))
}

/** A server with a valid certificate, which the app may check by itself. */
export async function saveHttpsServer(
  phone: TestPhone,
  internet: FakeInternet,
  nas: FakeNas,
  name: string,
  choices?: ServerChoices,
) {
  const host = `${name.toLowerCase()}.example.org`
  await internet.serve({ host, port: 5001 }, nas.listener)
  return saveServer(phone, { url: `https://${host}:5001` }, { name, ...choices })
}
