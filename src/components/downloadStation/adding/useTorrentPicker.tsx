import { useState } from 'react'

import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { failedLinks } from '@/lib/downloadStation/outboxRules'
import type { PickedFile } from '@/types/localFiles'

import TorrentSheet from './TorrentSheet'
import type { Sending } from './useSending'

interface TorrentPicker {
  /** Asks for a file, and then which of its files to download. Resolves to false if none will be. */
  pick: () => Promise<boolean>
  /** The same for a file that is at hand. */
  add: (file: PickedFile) => Promise<boolean>
  isUploading: boolean
}

export function useTorrentPicker(sending: Sending): TorrentPicker {
  const { services, downloadStation } = useCore()
  const { torrents } = downloadStation
  const sheets = useSheets()
  const [isUploading, setUploading] = useState(false)

  function whileUploading<Result>(work: Promise<Result>): Promise<Result> {
    setUploading(true)
    return work.finally(() => setUploading(false))
  }

  async function pick(): Promise<boolean> {
    const files = await whileUploading(services.fileDialogs.pickDocuments({ multiple: false }))
    return files.length > 0 && add(files[0])
  }

  async function add(file: PickedFile): Promise<boolean> {
    const uploaded = await whileUploading(sending.submit((place) => torrents.upload(place, file)))
    if (!uploaded) return false
    const { draft, place } = uploaded
    if (!draft) return failedLinks(uploaded).length === 0

    const wasSent = await sheets.open<true>((close) => (
      <TorrentSheet draft={draft} initialDestination={place} onClose={close} />
    ))
    if (!wasSent) await torrents.discard(place.serverId, draft)
    return wasSent ?? false
  }

  return { pick, add, isUploading }
}
