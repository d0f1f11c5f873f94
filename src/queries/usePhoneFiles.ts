import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { throttle } from 'es-toolkit'
import { useCallback } from 'react'

import { useCore } from '@/context/useCore'
import { useViewOptions } from '@/context/usePlaces'
import { sortEntries } from '@/lib/files/sortEntries'
import type { PhoneFiles, SpaceUsed } from '@/stores/phone/phoneFiles'
import type { Unsubscribe } from '@/types/device'
import type { FileEntry } from '@/types/files'
import type { LocalPath } from '@/types/localFiles'

// Small downloads finish faster than the disk is worth reading again.
const REREAD_MS = 1000

export function usePhoneFolder(folder: LocalPath): UseQueryResult<FileEntry[]> {
  const { source } = useCore().phoneFiles
  const order = useViewOptions({ serverId: source.id, path: folder }).sortOrder
  return useQuery({
    queryKey: [source.id, 'entries', folder],
    queryFn: ({ signal }) => source.list(folder, signal),
    select: useCallback((entries: FileEntry[]) => sortEntries(entries, order), [order]),
    gcTime: 0,
  })
}

export function usePhoneSpace(
  folder: LocalPath,
): UseQueryResult<SpaceUsed & { freeBytes: number }> {
  const { services, phoneFiles } = useCore()
  return useQuery({
    queryKey: [phoneFiles.source.id, 'space', folder],
    queryFn: async ({ signal }) => ({
      ...(await phoneFiles.measure(folder, signal)),
      freeBytes: await services.localFiles.freeBytes(),
    }),
  })
}

export function followPhoneFiles(client: QueryClient, phoneFiles: PhoneFiles): Unsubscribe {
  const queryKey = [phoneFiles.source.id]
  const reread = throttle(() => client.invalidateQueries({ queryKey }), REREAD_MS)
  const unsubscribe = phoneFiles.onChange(() => reread())
  return () => {
    unsubscribe()
    reread.cancel()
  }
}
