import { screen, waitFor } from '@testing-library/react-native'

import { ACCOUNTS, type FakeNas, ONE_TIME_CODES } from '../../../dev/fakeNas'
import { videoFile } from '../../support/doubles/videoPlayer'
import { chooseFromMenu } from '../../support/fileGestures'
import { tap, type } from '../../support/gestures'
import { writeArchive } from '../../support/nasFiles'
import { findPlayingVideo } from '../../support/playerScreen'
import { ARCHIVE_PASSWORD, PASSWORD_MARK } from '../../support/secrets'
import { addServer } from '../../support/serverForm'
import type { TestPhone } from '../../support/testPhone'
import { DOWNLOAD, UPLOAD } from '../../support/transferFaults'

export const PASSWORD = `${PASSWORD_MARK} of the account`
export const LINK_PASSWORD = `${PASSWORD_MARK}L`
export const [ONE_TIME_CODE] = ONE_TIME_CODES

const { username } = ACCOUNTS.twoFactor

export async function prepareNas(nas: FakeNas) {
  nas.setPassword(username, PASSWORD)
  nas.files.write('/docs/Film.mp4', videoFile())
  nas.files.write('/docs/Odd.mp4', videoFile({ isSupported: false }))
  nas.files.write('/docs/lake.jpg', 'a photo')
  await writeArchive(nas, '/docs/box.zip', { 'a.txt': 'A' }, ARCHIVE_PASSWORD)
}

/** They run in this order in one launch. Each ends with its result or its failure on the screen. */
export const FLOWS: ((nas: FakeNas, phone: TestPhone) => Promise<unknown>)[] = [
  async function mistypePassword(nas) {
    await addServer(nas.url, { username, password: `${PASSWORD} mistyped` })
    await screen.findByText(/Wrong username or password/)
  },

  async function loseConnectionWhileSigningIn(nas) {
    nas.inject({ api: 'API.Auth', method: 'login' }, { kind: 'dropBefore' })
    await type('Password', PASSWORD)
    await tap('Test & Save')
    await screen.findByText(/did not answer/)
  },

  async function signInWithCode() {
    await tap('Test & Save')
    await type('6-digit code', ONE_TIME_CODE)
    await tap('Verify')
    await screen.findByText('docs')
  },

  async function seeThumbnailOnNewSession(nas, phone) {
    nas.expireSessions()
    await tap('docs')
    await waitFor(() => expect(phone.thumbnailFolder.files.size).toBeGreaterThan(0))
  },

  async function mistypeArchivePassword() {
    await chooseFromMenu('box.zip', 'Extract')
    await tap('Here')
    await type('Archive password', `${ARCHIVE_PASSWORD} mistyped`)
    await tap('Extract')
    await screen.findByText('Wrong password')
  },

  async function extractArchive() {
    await type('Archive password', ARCHIVE_PASSWORD)
    await tap('Extract')
    await screen.findByText('a.txt')
  },

  async function playVideo() {
    await tap('Film.mp4')
    await findPlayingVideo()
  },

  async function failToPlayVideo() {
    await tap('Close')
    await tap('Odd.mp4')
    await screen.findByRole('button', { name: /^Download( instead)?$/ })
  },

  async function downloadOverBrokenConnection(nas, phone) {
    await tap('Close')
    nas.inject(DOWNLOAD, { kind: 'cutBody' })
    await chooseFromMenu('lake.jpg', 'Download')
    await waitFor(() => expect(phone.files.downloadedNames()).toEqual(['lake.jpg']))
  },

  async function failToUpload(nas, phone) {
    nas.inject(UPLOAD, { kind: 'error', code: 415 })
    phone.files.pickNext({ name: 'notes.txt', content: 'notes' })
    await tap('Add')
    await tap('Upload files')
    await tap(/^Transfers/)
    await screen.findByRole('button', { name: 'Retry notes.txt' })
  },

  async function exportServerList(_nas, phone) {
    await tap('Back')
    await tap('Settings', 'tab')
    await tap('Export server list')
    await waitFor(() => expect(phone.files.shared).toHaveLength(1))
  },

  async function loseAnswerToProtectedLink(nas) {
    nas.inject({ api: 'FileStation.Sharing', method: 'create' }, { kind: 'dropBefore' })
    await tap('Files', 'tab')
    await chooseFromMenu('lake.jpg', 'Share link')
    await type('Password (optional)', LINK_PASSWORD)
    await tap('Create link')
    await screen.findByRole('button', { name: 'Check shared links' })
  },
]
