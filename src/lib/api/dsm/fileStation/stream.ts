import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

import { type Dsm, SESSION_UNKNOWN } from '@/lib/api/dsm/core/dsm'
import { encodeParams, headersFor, type Invocation, queryTarget } from '@/lib/api/dsm/core/encode'
import { hasCode, hasKind } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { assertValidPath, nameOf } from '@/lib/files/paths'
import type { Session } from '@/types/credential'
import type { Stream } from '@/types/player'

import { checkFirstByte } from './firstByte'

type SignedIn = Invocation & { session: Session }

interface Addresses {
  /** Undocumented, but it ends in the file's name, and iOS can fail on a URL without an extension. */
  named: Stream
  documented: Stream
}

export async function openStream(dsm: Dsm, path: string, signal?: AbortSignal): Promise<Stream> {
  assertValidPath(path)
  const params = { path: [path], mode: 'open' }
  const call = { api: 'SYNO.FileStation.Download', method: 'download', params } as const

  async function servesRanges(stream: Stream): Promise<boolean> {
    try {
      return (await checkFirstByte(dsm, path, stream, signal)) === 'ranges'
    } catch (error) {
      if (hasKind(error, 'unreachable', 'cancelled', 'notFound')) throw error
      // Only a failure of the documented address counts as a sign of an ended session or a lost
      // route.
      return false
    }
  }

  async function choose({ named, documented }: Addresses): Promise<Stream> {
    if (await servesRanges(named)) return named
    if ((await checkFirstByte(dsm, path, documented, signal)) !== 'errorPage') return documented
    throw appError('errorPage')
  }

  return dsm.invoke('read', call, async (invocation) => {
    try {
      return await choose(withSessionInUrl(invocation, path))
    } catch (error) {
      // Some DSM 7 releases refuse a live session that comes without its cookie and header.
      if (!hasCode(error, SESSION_UNKNOWN)) throw error
      return choose(addressesOf(invocation, path))
    }
  })
}

/** They carry the session as every other call does. */
function addressesOf(invocation: SignedIn, path: string): Addresses {
  const { route, session } = invocation
  const documented = { ...queryTarget(invocation), tunnelled: route.tunnelled }
  const sessionId = session.carrier === 'parameter' ? session.id : undefined
  const query = encodeParams({ dlink: bytesToHex(utf8ToBytes(path)), _sid: sessionId }, 'json')
  const url = `${route.baseUrl}/fbdownload/${encodeURIComponent(nameOf(path))}?${query}&mode=open`
  return { named: { ...documented, url }, documented }
}

/** The first choice, because iOS has no official way to give a player headers. */
function withSessionInUrl(invocation: SignedIn, path: string): Addresses {
  const session: Session = { ...invocation.session, carrier: 'parameter' }
  const { named, documented } = addressesOf({ ...invocation, session }, path)
  const token = session.token ? `&${encodeParams({ SynoToken: session.token }, 'bare')}` : ''
  const headers = headersFor(invocation.route, null)
  return {
    named: { ...named, url: named.url + token, headers },
    documented: { ...documented, url: documented.url + token, headers },
  }
}
