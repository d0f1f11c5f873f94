import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { encodeParams, headersFor, type Invocation, queryTarget } from '@/lib/api/dsm/core/encode'
import { hasKind } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { assertValidPath, nameOf } from '@/lib/files/paths'
import type { Session } from '@/types/credential'
import type { Stream } from '@/types/player'

import { checkFirstByte } from './firstByte'

type SignedIn = Invocation & { session: Session }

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

  return dsm.invoke('read', call, async (invocation) => {
    const named = namedStream(invocation, path)
    if (await servesRanges(named)) return named

    const documented = documentedStream(invocation)
    if ((await checkFirstByte(dsm, path, documented, signal)) !== 'errorPage') return documented
    throw appError('errorPage')
  })
}

/** Undocumented, but it ends in the file's name, and iOS can fail on a URL without an extension. */
function namedStream(invocation: SignedIn, path: string): Stream {
  const { route, session } = invocation
  const name = encodeURIComponent(nameOf(path))
  const query = encodeParams({ dlink: bytesToHex(utf8ToBytes(path)), _sid: session.id }, 'json')
  return streamAt(`${route.baseUrl}/fbdownload/${name}?${query}&mode=open`, invocation)
}

function documentedStream(invocation: SignedIn): Stream {
  const session: Session = { ...invocation.session, carrier: 'parameter' }
  return streamAt(queryTarget({ ...invocation, session }).url, invocation)
}

/** The whole session goes in the URL, because iOS has no official way to give a player headers. */
function streamAt(url: string, { route, session }: SignedIn): Stream {
  return {
    url: session.token ? `${url}&${encodeParams({ SynoToken: session.token }, 'bare')}` : url,
    headers: headersFor(route, null),
    tunnelled: route.tunnelled,
  }
}
