import { useState } from 'react'

import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { describeError } from '@/lib/errors'
import type { TorrentDraft } from '@/types/downloadStation'
import type { ServerPath } from '@/types/files'

import TorrentSheet from './TorrentSheet'

interface TorrentPicker {
  /** Asks for a file, and then which of its files to download. Resolves to false if none will be. */
  pick: (destination: ServerPath) => Promise<boolean>
  isUploading: boolean
  error: string | null
}

export function useTorrentPicker(): TorrentPicker {
  const { services, toasts, downloadStation } = useCore()
  const sheets = useSheets()
  const [isUploading, setUploading] = useState(false)
  const [error, setError] = useState<string | null>(null)

  async function upload(serverId: string): Promise<TorrentDraft | null> {
    setError(null)
    setUploading(true)
    try {
      const file = (await services.fileDialogs.pickDocuments({ multiple: false })).at(0)
      return file ? await downloadStation.torrents.inspect(serverId, file) : null
    } catch (failure) {
      setError(describeError(failure))
      return null
    } finally {
      setUploading(false)
    }
  }

  async function pick(destination: ServerPath): Promise<boolean> {
    const draft = await upload(destination.serverId)
    if (!draft) return false
    const wasSent = await sheets.open<true>((close) => (
      <TorrentSheet draft={draft} initialDestination={destination} onClose={close} />
    ))
    if (!wasSent)
      downloadStation.torrents.discard(destination.serverId, draft).catch(toasts.showError)
    return wasSent ?? false
  }

  return { pick, isUploading, error }
}
