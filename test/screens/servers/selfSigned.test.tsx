import { screen } from '@testing-library/react-native'

import { describeFingerprint } from '@/lib/servers/describeServer'

import { ACCOUNTS } from '../../../dev/fakeNas'
import { createCertificate } from '../../../dev/tls/certificates'
import { HOME_ADDRESS, PUBLIC_ADDRESS } from '../../support/access'
import { tap, type } from '../../support/gestures'
import { createPhoneOn, startInternet } from '../../support/internet'
import { startNas } from '../../support/nas'
import { renderApp } from '../../support/renderApp'
import { fillServerForm } from '../../support/serverForm'

async function fillInSelfSignedServer() {
  const nas = await startNas()
  nas.files.write('/docs/notes.txt', 'Notes')
  const internet = await startInternet()
  async function newCertificate() {
    const certificate = await createCertificate(['synology'])
    await internet.serve(HOME_ADDRESS, nas.listener, certificate)
    return certificate
  }

  const certificate = await newCertificate()
  renderApp(createPhoneOn(internet))
  await fillServerForm(HOME_ADDRESS.host)
  return { nas, internet, certificate, newCertificate }
}

async function testWithToggleOn() {
  await tap('Allow self-signed certificate', 'switch')
  await tap('Test & Save')
}

async function trustAndSave() {
  await testWithToggleOn()
  await tap('Trust and sign in')
  await screen.findByText('docs')
}

describe('a self-signed server', () => {
  test('is refused with the toggle off, in words about its certificate', async () => {
    await fillInSelfSignedServer()

    await tap('Test & Save')

    expect(
      await screen.findByRole('alert', { name: /certificate .* is not trusted/ }),
    ).toBeOnTheScreen()
  })

  test('shows its fingerprint with the toggle on', async () => {
    const { certificate } = await fillInSelfSignedServer()

    await testWithToggleOn()

    expect(await screen.findByText(describeFingerprint(certificate.sha256))).toBeOnTheScreen()
  })

  test('is saved with the toggle on after "Review certificate" and approval', async () => {
    await fillInSelfSignedServer()
    await tap('Test & Save')

    await tap('Review certificate')
    await tap('Trust and sign in')

    expect(await screen.findByText('docs')).toBeOnTheScreen()
  })

  test('is refused with the name that its certificate is for, if that is another', async () => {
    const { nas, internet } = await fillInSelfSignedServer()
    await internet.serve(HOME_ADDRESS, nas.listener, await createCertificate(['nas.example.org']))

    await tap('Test & Save')

    expect(await screen.findByText(/issued to another name, nas.example.org/)).toBeOnTheScreen()
  })

  test('can be browsed once it is trusted', async () => {
    await fillInSelfSignedServer()
    await trustAndSave()

    await tap('docs')

    expect(await screen.findByText('notes.txt')).toBeOnTheScreen()
  })

  test('is stopped when its certificate changes', async () => {
    const { newCertificate } = await fillInSelfSignedServer()
    await trustAndSave()

    await newCertificate()
    await tap('docs')

    expect(await screen.findByText(/differs from the one you trusted/)).toBeOnTheScreen()
  })

  test('works again after Test & Save with the password typed and the change confirmed', async () => {
    const { newCertificate } = await fillInSelfSignedServer()
    await trustAndSave()
    await newCertificate()

    await tap('docs')
    await tap('Review certificate')
    await type('Password', ACCOUNTS.owner.password)
    await tap('Test & Save')
    await screen.findByRole('heading', { name: 'The certificate has changed' })
    await tap('Trust and sign in')

    expect(await screen.findByText('notes.txt')).toBeOnTheScreen()
  })

  test('goes on by its further address when the user leaves the house', async () => {
    const { nas, internet } = await fillInSelfSignedServer()
    await tap('Add another address')
    await type('Address 2', PUBLIC_ADDRESS.host)
    await trustAndSave()

    await internet.serve(PUBLIC_ADDRESS, nas.listener)
    await internet.remove(HOME_ADDRESS)
    await tap('docs')

    expect(await screen.findByText('notes.txt')).toBeOnTheScreen()
  })
})
