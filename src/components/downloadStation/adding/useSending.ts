import { useState } from 'react'

import { useDialogs } from '@/components/common/useDialogs'
import { useDestinationPicker } from '@/components/files/picker/useDestinationPicker'
import { useCore } from '@/context/useCore'
import { describeSending } from '@/lib/downloadStation/outboxRules'
import { describeError } from '@/lib/errors'
import { ROOT } from '@/lib/files/paths'
import type { ServerPath } from '@/types/files'
import type { LinkResult, SendOutcome } from '@/types/shares'

type Send = (place: ServerPath) => Promise<SendOutcome>

interface Sending {
  place: ServerPath
  setPlace: (place: ServerPath) => void
  isBusy: boolean
  error: string | null
  /** Those of the last try. */
  results: LinkResult[]
  /** Tells the outcome in a toast. Resolves to null, with `error` set, if `send` rejects. */
  submit: (send: Send) => Promise<SendOutcome | null>
}

/** What the sheets that add tasks have in common. */
export function useSending(initialPlace: ServerPath): Sending {
  const { toasts } = useCore()
  const pickFolder = useDestinationPicker()
  const offerAsDefault = useDefaultFolderOffer()
  const [place, setPlace] = useState(initialPlace)
  const [isBusy, setBusy] = useState(false)
  const [error, setError] = useState<string | null>(null)
  const [results, setResults] = useState<LinkResult[]>([])

  async function sendTo(target: ServerPath, send: Send): Promise<SendOutcome> {
    const outcome = await send(target)
    if (!outcome.lacksDefaultFolder) return outcome

    if (target.path === ROOT) {
      const path = await pickFolder({
        serverId: target.serverId,
        title: 'Download to which folder?',
      })
      if (!path) return outcome
      setPlace({ ...target, path })
      return sendTo({ ...target, path }, send)
    }
    if (outcome.results.some((result) => result.outcome === 'added')) {
      offerAsDefault(target).catch(toasts.showError)
    }
    return outcome
  }

  async function submit(send: Send): Promise<SendOutcome | null> {
    setBusy(true)
    setError(null)
    try {
      const outcome = await sendTo(place, send)
      setResults(outcome.results)
      if (outcome.results.length > 0) toasts.show(describeSending(outcome))
      return outcome
    } catch (failure) {
      setError(describeError(failure))
      return null
    } finally {
      setBusy(false)
    }
  }

  return { place, setPlace, isBusy, error, results, submit }
}

function useDefaultFolderOffer(): (place: ServerPath) => Promise<void> {
  const { connections } = useCore()
  const { confirm } = useDialogs()

  return async ({ serverId, path }) => {
    const isWanted = await confirm({
      title: 'Added, but it may not start',
      message: `Download Station has no default folder for this account, and can leave tasks waiting until it has one. Make ${path} the default?`,
      confirmLabel: 'Make it the default',
    })
    if (isWanted) await connections.clientFor(serverId).setDefaultTaskFolder(path)
  }
}
