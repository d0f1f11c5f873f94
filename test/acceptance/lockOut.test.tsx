import { screen, waitFor } from '@testing-library/react-native'

import { LINK, linksOn } from '../support/downloadStation'
import { tap, type } from '../support/gestures'
import { startNas } from '../support/nas'
import { openDownloads, share } from '../support/openDownloads'
import { renderApp } from '../support/renderApp'
import { startCore } from '../support/startCore'
import type { TestPhone } from '../support/testPhone'

const NEW_PASSWORD = 'changed on another device'
const FIVE_MINUTES_MS = 5 * 60_000

async function changePasswordWhilePolling() {
  const nas = await startNas()
  nas.downloadStation.add({ title: 'image.iso' })
  const opened = await openDownloads(nas)
  await screen.findByText('image.iso')
  nas.setPassword('owner', NEW_PASSWORD)
  nas.expireSessions()
  await screen.findByText('Sign in failed')
  screen.unmount()
  return { nas, ...opened }
}

/** No screen offers an upload to a server that needs a password, so this launch has no screens. */
async function restartAndQueueUpload(phone: TestPhone, serverId: string) {
  const { transfers, lifecycle } = await startCore(phone)
  const files = [phone.files.picked('a.txt')]
  await transfers.upload({ serverId, path: '/docs' }, files, async () => undefined)
  lifecycle.stop()
}

async function restartAndShareLink(phone: TestPhone) {
  renderApp(phone)
  share(phone, LINK)
  await tap('Send')
  await screen.findByText(/^Queued/)
}

async function keepUsingOldPassword() {
  const { nas, phone, serverId } = await changePasswordWhilePolling()
  await restartAndQueueUpload(phone, serverId)
  await restartAndShareLink(phone)
  return { nas, phone }
}

describe('after a password change, polls, restarts, a queued upload and a shared link', () => {
  test('the server sees exactly one failed login in five minutes', async () => {
    const { nas, phone } = await keepUsingOldPassword()

    // Retries use the test phone's clock, which runs faster than real time.
    await phone.services.clock.wait(FIVE_MINUTES_MS, new AbortController().signal)

    expect(nas.logins.failedAt).toHaveLength(1)
  })

  test('the upload and the link go once the new password is typed', async () => {
    const { nas } = await keepUsingOldPassword()

    await tap(/^Home/)
    await type('Password', NEW_PASSWORD)
    await tap('Sign in')

    await waitFor(() => expect(linksOn(nas)).toContain(LINK))
    await waitFor(() => expect(nas.files.names('/docs')).toEqual(['a.txt']))
  })
})
