import { render, screen } from '@testing-library/react-native'

import App from '@/App'
import { shownNameOf } from '@/lib/files/describeEntry'
import { pathWithAncestors } from '@/lib/files/paths'
// The app loads the tabs while it connects, and compiling them then could outlast its timeout.
import '@/navigation/MainTabs'

import { afterTest } from './cleanup'
import { tap } from './gestures'
import { saveServer, type ServerChoices } from './saveServer'
import { createTestPhone, type TestPhone } from './testPhone'

/** Launches the whole app. For a restart, call `screen.unmount()` and launch it again. */
export function renderApp(phone = createTestPhone()) {
  afterTest(phone.files.dispose)
  const { unmount } = render(<App services={phone.services} />)
  afterTest(unmount)
  return phone
}

/** Saves the server, launches the app, and taps its way into the folder. */
export async function openFolder(
  nas: { url: string },
  path = '/',
  { phone = createTestPhone(), ...choices }: ServerChoices & { phone?: TestPhone } = {},
) {
  const serverId = await saveServer(phone, nas, choices)
  renderApp(phone)
  await tap(choices.name ?? 'Home')
  await screen.findByRole('tab', { name: 'Files' })
  for (const step of pathWithAncestors(path).slice(1)) await tap(shownNameOf(step))
  return { phone, serverId }
}
