import { execFileSync } from 'node:child_process'
import { X509Certificate } from 'node:crypto'
import { createServer as createHttpServer } from 'node:http'
import { createServer as createTcpServer } from 'node:net'
import { join } from 'node:path'

import type { Address } from '@/types/server'

import { CLASSES_FOLDER } from './support/compile'
import { type KotlinCore, startKotlinCore } from './support/kotlinCore'
import { HOST, listen, sayHello, startTlsServer } from './support/servers'
import { createAuthority, createCertificate, type Identity } from '../../dev/tls/certificates'

let authority: Identity
let core: KotlinCore

beforeAll(async () => {
  authority = await createAuthority()
  core = startKotlinCore(optionsToTrust(authority))
})

afterAll(() => core.stop())

function optionsToTrust({ cert }: Identity) {
  const store = join(CLASSES_FOLDER, 'authorities.p12')
  const password = 'changeit'
  const options = ['-noprompt', '-keystore', store, '-storepass', password]
  execFileSync('keytool', ['-importcert', ...options], { input: cert, stdio: 'pipe' })
  return [`-Djavax.net.ssl.trustStore=${store}`, `-Djavax.net.ssl.trustStorePassword=${password}`]
}

function probe(address: Address, options = {}) {
  return core.probe({ ...address, tls: true, timeoutMs: 60_000, ...options })
}

test('trusts a valid certificate for the name', async () => {
  const { target } = await startTlsServer(sayHello, await createCertificate([HOST], authority))
  expect(await probe(target)).toEqual({ outcome: 'trusted' })
})

test('distrusts a valid certificate for another name', async () => {
  const identity = await createCertificate(['other.test'], authority)
  const { target } = await startTlsServer(sayHello, identity)
  expect((await probe(target)).outcome).toBe('untrusted')
})

test('describes a self-signed certificate', async () => {
  const identity = await createCertificate([HOST])
  const { target } = await startTlsServer(sayHello, identity)
  const result = await probe(target)
  expect({ ...result, notAfter: Number(result.notAfter) }).toEqual({
    outcome: 'untrusted',
    sha256: identity.sha256,
    subject: HOST,
    notAfter: Date.parse(new X509Certificate(identity.cert).validTo),
  })
})

test('sends no request, even to a server that it trusts', async () => {
  const identity = await createCertificate([HOST], authority)
  const { target, requests } = await startTlsServer(sayHello, identity)
  await probe(target)
  expect(requests).toHaveLength(0)
})

test('notices a port that speaks plain HTTP', async () => {
  expect(await probe(await listen(createHttpServer()))).toEqual({ outcome: 'notTls' })
})

test('accepts any open port when TLS is off', async () => {
  const address = await listen(createHttpServer())
  expect(await probe(address, { tls: false })).toEqual({ outcome: 'trusted' })
})

test('reports a name that does not resolve', async () => {
  expect(await probe({ host: 'unknown.test', port: 5001 })).toEqual({ outcome: 'dns' })
})

test('reports a stopped server as refused', async () => {
  const { target, server } = await startTlsServer()
  server.close()
  expect(await probe(target)).toEqual({ outcome: 'refused' })
})

test('reports a hang-up during the handshake as refused', async () => {
  const server = createTcpServer((socket) => socket.once('data', () => socket.destroy()))
  expect(await probe(await listen(server))).toEqual({ outcome: 'refused' })
})

test('gives up on a port that never answers', async () => {
  const address = await listen(createTcpServer())
  expect(await probe(address, { timeoutMs: 100 })).toEqual({ outcome: 'timeout' })
})
