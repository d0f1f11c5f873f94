import { mergeLists } from '@/lib/cloud/merge'
import type { Servers } from '@/stores/servers/serversStore'
import type { MergeReport, SyncedList } from '@/types/cloud'

/** Merges a list from the cloud or a file into the device's own, and resolves once it is stored. */
export async function mergeIn(servers: Servers, incoming: SyncedList): Promise<MergeReport> {
  let report: MergeReport = { servers: [], tookQuickShare: false }
  await servers.update((local) => {
    const merged = mergeLists(local, incoming)
    report = merged.report
    return merged.list
  })
  return report
}
