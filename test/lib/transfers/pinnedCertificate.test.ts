import { hostAndPort } from '@/lib/api/route/serverOrigin'

import { createCertificate } from '../../../dev/tls/certificates'
import { accessAt, HOME_ADDRESS } from '../../support/access'
import { afterTest } from '../../support/cleanup'
import { placeStranger, startInternet } from '../../support/internet'
import { startNas } from '../../support/nas'
import { routedClient } from '../api/route/routedClient'

async function connectToPinnedServer() {
  const nas = await startNas()
  const internet = await startInternet()
  const own = await createCertificate(['synology'])
  await internet.serve(HOME_ADDRESS, nas.listener, own)
  const access = accessAt(HOME_ADDRESS, { allowSelfSigned: true })
  const readPins = async () => ({ [hostAndPort(HOME_ADDRESS)]: own.sha256 })
  const { client, phone } = routedClient(internet, access, { readPins })
  afterTest(phone.files.dispose)

  phone.files.write('cache/a.txt', 'text')
  await client.upload('cache/a.txt', '/docs')
  const swapCertificate = async () =>
    placeStranger(internet, HOME_ADDRESS, await createCertificate(['synology']))
  return { client, phone, swapCertificate }
}

describe('with a pinned certificate', () => {
  test('a file goes up and comes back', async () => {
    const { client, phone } = await connectToPinnedServer()
    await client.download('/docs/a.txt', 'cache/back.txt')
    expect(phone.files.read('cache/back.txt').toString()).toBe('text')
  })

  test('no upload reaches a server that shows another', async () => {
    const { client, swapCertificate } = await connectToPinnedServer()
    const asked = await swapCertificate()
    await Promise.allSettled([client.upload('cache/a.txt', '/photo')])
    expect([...asked]).toEqual([])
  })

  test('no download reaches a server that shows another after the first byte', async () => {
    const { client, phone, swapCertificate } = await connectToPinnedServer()
    const { fileTransport } = phone.services
    const { download } = fileTransport
    let asked: Set<string> | undefined
    fileTransport.download = async (fileRequest) => {
      asked = await swapCertificate()
      return download(fileRequest)
    }
    await Promise.allSettled([client.download('/docs/a.txt', 'cache/back.txt')])
    expect(asked).toEqual(new Set())
  })
})
