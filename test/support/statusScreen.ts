import { screen, waitFor } from '@testing-library/react-native'

import type { SyncService } from '@/types/status'

import { pullToRefresh, tap } from './gestures'
import { openFolder } from './renderApp'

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
