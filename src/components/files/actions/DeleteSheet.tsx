import { useQuery } from '@tanstack/react-query'
import { useEffect, useId } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import ConfirmSheet from '@/components/common/ConfirmSheet'
import { useCore } from '@/context/useCore'
import { useServer } from '@/context/useServers'
import { deleteQuestion } from '@/lib/files/deleteQuestion'
import { forecastDelete } from '@/lib/files/lookInBins'
import type { FileEntry } from '@/types/files'

interface Props {
  serverId: string
  entries: FileEntry[]
  onClose: (confirmed?: true) => void
}

/** It opens at once, and says more as the NAS tells of its recycle bin and of what is seeding. */
export default function DeleteSheet({ serverId, entries, onClose }: Props) {
  const {
    connections,
    downloadStation: { seeding },
  } = useCore()
  const serverName = useServer(serverId)?.name ?? 'this server'
  const paths = entries.map(({ path }) => path)
  const seeded = useStore(
    seeding.store,
    useShallow(() => seeding.known(serverId, paths)),
  )
  useEffect(() => {
    seeding.prepare(serverId)
  }, [seeding, serverId])
  const { data: forecast } = useQuery({
    queryKey: [serverId, 'deleteForecast', useId()],
    queryFn: () => forecastDelete(connections.clientFor(serverId), entries),
    gcTime: 0,
  })
  return (
    <ConfirmSheet
      {...deleteQuestion(entries, { serverName, forecast, seeded })}
      isDestructive
      onClose={onClose}
    />
  )
}
