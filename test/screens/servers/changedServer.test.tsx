import { act, screen, waitFor } from '@testing-library/react-native'

import { ACCOUNTS } from '../../../dev/fakeNas'
import { startDevice } from '../../support/cloudDevice'
import { LINK } from '../../support/downloadStation'
import { switchServer, tap, type } from '../../support/gestures'
import { createMemoryCloud } from '../../support/memoryCloud'
import { startNas } from '../../support/nas'
import { share } from '../../support/openDownloads'
import { openFolder, renderApp } from '../../support/renderApp'
import { saveServer } from '../../support/saveServer'
import { addServer, editServer } from '../../support/serverForm'
import { createTestPhone } from '../../support/testPhone'

describe('an edit that leads to another NAS', () => {
  let nas, otherNas, phone
  beforeEach(async () => {
    ;[nas, otherNas] = await Promise.all([startNas(), startNas()])
    nas.files.makeFolder('/earlier')
    ;({ phone } = await openFolder(nas))
    await screen.findByText('earlier')
  })

  async function editAddress() {
    await switchServer('Manage servers')
    await editServer()
    await type('Host', otherNas.url)
    await type('Password', ACCOUNTS.owner.password)
    await tap('Test & Save')
    await screen.findByText('Home is another NAS or account now')
  }

  test('does not ask about waiting work if there is none', async () => {
    await editAddress()

    expect(screen.queryByText('Discard waiting work')).not.toBeOnTheScreen()
  })

  test('says what is waiting', async () => {
    nas.setReachability('dropping')
    share(phone, LINK)
    await tap('Send')
    await waitFor(() => expect(screen.queryByText('Send')).not.toBeOnTheScreen())

    await editAddress()

    expect(screen.getByText('Work for the earlier one is on hold: 1 link.')).toBeOnTheScreen()
  })

  test('shows none of the earlier rows afterwards', async () => {
    await editAddress()
    const listing = otherNas.inject({ method: 'list_share' }, { kind: 'holdRequest' })

    await tap('Continue')
    await waitFor(() => expect(otherNas.callsTo('FileStation.List')).not.toEqual([]))

    expect(screen.queryByText('earlier')).not.toBeOnTheScreen()
    listing.release()
  })
})

test('an open form takes in the edit of another device, and keeps what was typed', async () => {
  const cloud = createMemoryCloud()
  const phone = createTestPhone({ syncStore: cloud.connect() })
  const serverId = await saveServer(phone, await startNas())
  renderApp(phone)
  await editServer()
  await type('Username', 'family')
  const { core, sync } = await startDevice(cloud)
  await act(async () => {
    await core.servers.save(serverId, { ...core.servers.find(serverId)!, name: 'Attic' })
    await sync()
  })

  await tap('Test & Save')

  await screen.findByDisplayValue('Attic')
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('family')
})

describe('adding a NAS and account that are already saved', () => {
  beforeEach(async () => {
    const nas = await startNas()
    const phone = createTestPhone()
    await saveServer(phone, nas, { name: 'Attic' })
    renderApp(phone)
    await addServer(nas.url)
  })

  test('offers the saved server', async () => {
    await tap('Use Attic')

    expect(
      await screen.findByRole('button', { name: 'Switch server, now Attic' }),
    ).toBeOnTheScreen()
  })

  test('as another server is pointed out in the list', async () => {
    await tap('Save as another server')
    await switchServer('Manage servers')

    expect(await screen.findByText('Same NAS and account as Attic')).toBeOnTheScreen()
  })
})
