import { screen, waitFor } from '@testing-library/react-native'
import { addDays } from 'date-fns/addDays'
import { format } from 'date-fns/format'

import { chooseFromMenu, openFiles } from '../support/fileGestures'
import { tap, type } from '../support/gestures'

const FILES = { '/docs/a.txt': 'A' }
const CREATE = { api: 'FileStation.Sharing', method: 'create' }

const linksOn = (nas) => [...nas.finding.sharing.links.values()]

async function openLinkForm() {
  const app = await openFiles(FILES)
  await chooseFromMenu('a.txt', 'Share link')
  return app
}

async function createLink() {
  await tap('Create link')
  await screen.findByText('Link to “a.txt”')
}

async function openListWith(link) {
  const { nas } = await openFiles(FILES, '/')
  nas.finding.sharing.add({ path: '/docs/a.txt', ...link })
  await tap('Shared links')
}

test('the form says that the link is public', async () => {
  await openLinkForm()

  expect(await screen.findByText(/^This link is public/)).toBeOnTheScreen()
})

test('a new link is copied', async () => {
  const { nas, phone } = await openLinkForm()

  await createLink()

  expect(phone.state.pasteboard).toBe(linksOn(nas)[0].url)
})

test('a new link can go to the share sheet', async () => {
  const { nas, phone } = await openLinkForm()
  await createLink()

  await tap('Share…')

  await waitFor(() => expect(phone.state.sharedText).toBe(linksOn(nas)[0].url))
})

test('the expiry is shown as the NAS stored it', async () => {
  await openLinkForm()
  await tap('In 30 days', 'radio')
  const lastDay = format(addDays(Date.now(), 30), 'd MMM yyyy')

  await createLink()

  expect(screen.getByText(`${lastDay}, 23:59, server time`)).toBeOnTheScreen()
})

test('the typed password protects the link', async () => {
  const { nas } = await openLinkForm()
  await type('Password (optional)', 'sesame')

  await createLink()

  expect(linksOn(nas)).toMatchObject([{ password: 'sesame' }])
})

test('the password is in no URL', async () => {
  const { nas } = await openLinkForm()
  await type('Password (optional)', 'sesame')

  await createLink()

  expect(nas.requests.map(({ url }) => url).join()).not.toContain('sesame')
})

test('the password is not stored', async () => {
  const { phone } = await openLinkForm()
  await type('Password (optional)', 'sesame')

  await createLink()

  expect([...phone.storage.items.values()].join()).not.toContain('sesame')
})

test('an account that may not share is told who can allow it', async () => {
  const { nas } = await openLinkForm()
  nas.inject(CREATE, { kind: 'error', code: 407 })

  await tap('Create link')

  expect(await screen.findByText(/may not share.*administrator/)).toBeOnTheScreen()
})

test('an unconfirmed link cannot be sent again', async () => {
  const { nas } = await openLinkForm()
  nas.inject(CREATE, { kind: 'dropBefore' })

  await tap('Create link')
  await screen.findByRole('button', { name: 'Check shared links' })

  expect(screen.queryByRole('button', { name: 'Create link' })).not.toBeOnTheScreen()
})

test.each([
  ['Never expires · Password set', { password: 'sesame' }],
  ['Expired', { expiresOn: '2001-01-01' }],
  ['Item missing', { path: '/docs/gone.txt' }],
])('the list describes a link as "%s"', async (words, link) => {
  await openListWith(link)

  expect(await screen.findByText(words)).toBeOnTheScreen()
})

test('a revoked link leaves the list', async () => {
  await openListWith({})

  await chooseFromMenu('a.txt', 'Revoke')
  await tap('Revoke link')

  expect(await screen.findByText('No shared links')).toBeOnTheScreen()
})

test('a list that cannot be read says so', async () => {
  const { nas } = await openFiles(FILES, '/')
  nas.inject({ api: 'FileStation.Sharing', method: 'list' }, { kind: 'error', code: 407 })

  await tap('Shared links')

  expect(await screen.findByText('Could not read the shared links')).toBeOnTheScreen()
})
