import { createHash, X509Certificate } from 'node:crypto'
import { isIP } from 'node:net'

import { generate } from 'selfsigned'

/** A certificate and its key, in PEM, as `https.createServer` takes them. */
export interface Identity {
  key: string
  cert: string
  /** The fingerprint that the app pins. */
  sha256: string
}

type GenerateOptions = NonNullable<Parameters<typeof generate>[1]>

const DNS_NAME = 2
const IP_ADDRESS = 7

/** Stands in for the authorities that a phone trusts. */
export function createAuthority(): Promise<Identity> {
  return createIdentity('Farbay test authority', {
    extensions: [
      { name: 'basicConstraints', cA: true, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  })
}

/** A server's certificate for host names or IP addresses. Without an authority it signs itself. */
export function createCertificate(names: string[], authority?: Identity): Promise<Identity> {
  const altNames = names.map((name) =>
    isIP(name)
      ? ({ type: IP_ADDRESS, ip: name } as const)
      : ({ type: DNS_NAME, value: name } as const),
  )
  return createIdentity(names[0], {
    ca: authority,
    extensions: [
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames },
    ],
  })
}

async function createIdentity(commonName: string, options: GenerateOptions): Promise<Identity> {
  const subject = [{ name: 'commonName', value: commonName }]
  const made = await generate(subject, { keyType: 'ec', algorithm: 'sha256', ...options })
  const sha256 = createHash('sha256').update(new X509Certificate(made.cert).raw).digest('hex')
  return { key: made.private, cert: made.cert, sha256 }
}
