import { useStore } from 'zustand'

import { isRunning } from '@/lib/files/jobs/batches'
import { describeCount } from '@/lib/format'
import { isFinished } from '@/lib/transfers/transfer'
import { serverIdsOf } from '@/lib/transfers/trees/tree'

import { useCore } from './useCore'

/** What has yet to be done on a server, such as `['2 transfers', '1 link']`. */
export function useWaitingWork(serverId: string): string[] {
  const { transfers, files, downloadStation, drafts } = useCore()
  const jobs = useStore(files.jobs, (state) => state.jobs)
  const links = useStore(downloadStation.outbox.store, (state) => state.entries)
  const transferCount = useStore(
    transfers.store,
    () =>
      transfers.all().filter((row) => serverIdsOf(row).includes(serverId) && !isFinished(row))
        .length,
  )

  const counts = {
    transfer: transferCount,
    'file job': jobs.filter((job) => job.serverId === serverId && isRunning(job)).length,
    link: links.filter((link) => link.serverId === serverId && link.state !== 'failed').length,
    'unsaved edit': drafts.countOn(serverId),
  }
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => describeCount(count, noun))
}
