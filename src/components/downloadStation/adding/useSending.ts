import { useState } from 'react'

import { useDialogs } from '@/components/common/useDialogs'
import { useDestinationPicker } from '@/components/files/picker/useDestinationPicker'
import { useCore } from '@/context/useCore'
import { describeSending } from '@/lib/downloadStation/outboxRules'
import { describeError } from '@/lib/errors'
import { ROOT } from '@/lib/files/paths'
import type { ServerPath } from '@/types/files'
import type { LinkResult, SendOutcome } from '@/types/outbox'

type Send<Outcome> = (destination: ServerPath) => Promise<Outcome>

export interface Sending {
  destination: ServerPath
  setDestination: (destination: ServerPath) => void
  isBusy: boolean
  error: string | null
  /** The result for each link of the last attempt. */
  results: LinkResult[]
  /** Shows the outcome in a toast. Resolves to null, with `error` set, if `send` rejects. */
  submit: <Outcome extends SendOutcome>(send: Send<Outcome>) => Promise<Outcome | null>
}

/** The destination and the sending state of a sheet that adds tasks. */
export function useSending(initialDestination: ServerPath): Sending {
  const { toasts, recentFolders } = useCore()
  const pickFolder = useDestinationPicker()
  const offerAsDefault = useDefaultFolderOffer()
  const [destination, setDestination] = useState(initialDestination)
  const [isBusy, setBusy] = useState(false)
  const [error, setError] = useState<string | null>(null)
  const [results, setResults] = useState<LinkResult[]>([])

  async function sendTo<Outcome extends SendOutcome>(
    target: ServerPath,
    send: Send<Outcome>,
  ): Promise<Outcome> {
    const outcome = await send(target)
    const wasAdded = outcome.results.some((result) => result.outcome === 'added')
    if (wasAdded) recentFolders.add('tasks', target)
    if (!outcome.lacksDefaultFolder) return outcome

    if (target.path === ROOT) {
      const path = await pickFolder({
        serverId: target.serverId,
        title: 'Download to which folder?',
      })
      if (!path) return outcome
      setDestination({ ...target, path })
      return sendTo({ ...target, path }, send)
    }
    if (wasAdded) offerAsDefault(target).catch(toasts.showError)
    return outcome
  }

  async function submit<Outcome extends SendOutcome>(send: Send<Outcome>): Promise<Outcome | null> {
    setBusy(true)
    setError(null)
    try {
      const outcome = await sendTo(destination, send)
      setResults(outcome.results)
      if (hasFailure(outcome)) toasts.showFailure(describeSending(outcome))
      else if (outcome.results.length > 0) toasts.show(describeSending(outcome))
      return outcome
    } catch (failure) {
      setError(describeError(failure))
      return null
    } finally {
      setBusy(false)
    }
  }

  return { destination, setDestination, isBusy, error, results, submit }
}

/** An unknown outcome counts too, because the user has to check that link. */
function hasFailure({ results }: SendOutcome): boolean {
  return results.some(({ outcome }) => outcome === 'failed' || outcome === 'unknown')
}

function useDefaultFolderOffer(): (destination: ServerPath) => Promise<void> {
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
