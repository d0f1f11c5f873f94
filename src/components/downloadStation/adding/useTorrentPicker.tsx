import { useState } from 'react'

import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { failedLinks } from '@/lib/downloadStation/outboxRules'
import type { TorrentUpload } from '@/stores/downloadStation/torrents'

import TorrentSheet from './TorrentSheet'
import type { Sending } from './useSending'

interface TorrentPicker {
  /** Asks for a file, and then which of its files to download. Resolves to false if none will be. */
  pick: () => Promise<boolean>
  isUploading: boolean
}

export function useTorrentPicker(sending: Sending): TorrentPicker {
  const { services, downloadStation } = useCore()
  const { torrents } = downloadStation
  const sheets = useSheets()
  const [isUploading, setUploading] = useState(false)

  async function upload(): Promise<TorrentUpload | null> {
    setUploading(true)
    try {
      const file = (await services.fileDialogs.pickDocuments({ multiple: false })).at(0)
      return file ? await sending.submit((destination) => torrents.upload(destination, file)) : null
    } finally {
      setUploading(false)
    }
  }

  async function pick(): Promise<boolean> {
    const uploaded = await upload()
    if (!uploaded) return false
    const { draft, place } = uploaded
    if (!draft) return failedLinks(uploaded).length === 0

    const wasSent = await sheets.open<true>((close) => (
      <TorrentSheet draft={draft} initialDestination={place} onClose={close} />
    ))
    if (!wasSent) await torrents.discard(place.serverId, draft)
    return wasSent ?? false
  }

  return { pick, isUploading }
}
