import { requestKeyOf } from '@/lib/downloadStation/outboxRules'
import type { OutboxEntry, SendOutcome } from '@/types/outbox'

type Request = Pick<OutboxEntry, 'serverId' | 'folder' | 'link'>

/** The links that are being sent, by a sheet or by the outbox itself. Each has one sender at a time. */
export interface LinksUnderWay {
  /** The sending that this link is part of. */
  find: (request: Request) => Promise<SendOutcome> | undefined
  during: (requests: Request[], send: () => Promise<SendOutcome>) => Promise<SendOutcome>
}

export function createLinksUnderWay(): LinksUnderWay {
  const sendings = new Map<string, Promise<SendOutcome>>()
  return {
    find: (request) => sendings.get(requestKeyOf(request)),

    during(requests, send) {
      const keys = requests.map(requestKeyOf)
      const sending = send().finally(() => keys.forEach((key) => sendings.delete(key)))
      keys.forEach((key) => sendings.set(key, sending))
      return sending
    },
  }
}
