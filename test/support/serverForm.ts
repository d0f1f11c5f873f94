import { tap, type } from './gestures'
import { ACCOUNTS } from '../../dev/fakeNas'

/** From the server list, fills in a new server called Home and leaves Test & Save untapped. */
export async function fillServerForm(address: string, account = ACCOUNTS.owner) {
  await tap('Add server')
  await type('Display name', 'Home')
  await type('Host', address)
  await type('Username', account.username)
  await type('Password', account.password)
}

export async function addServer(address: string, account = ACCOUNTS.owner) {
  await fillServerForm(address, account)
  await tap('Test & Save')
}

export async function editServer(name = 'Home') {
  await tap(`More for ${name}`)
  await tap('Edit')
}
