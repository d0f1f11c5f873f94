import { MAX_SERVERS } from '@/lib/servers/serverRecord'
import type { ImportReport, MergeOutcome } from '@/types/cloud'

interface ReportSection {
  heading: string
  lines: string[]
}

/** The sections of an import's report that have something to say. */
export function describeImport(report: ImportReport): ReportSection[] {
  const named = (wanted: MergeOutcome) =>
    report.servers.filter(({ outcome }) => outcome === wanted).map(({ name }) => name)
  const quickShare = report.tookQuickShare ? ['Quick-share settings'] : []

  const sections = [
    { heading: 'Added', lines: named('added') },
    { heading: 'Updated', lines: [...named('updated'), ...quickShare] },
    { heading: 'Unchanged: the same or newer here', lines: named('upToDate') },
    {
      heading: 'Left out: the same NAS and account are already saved',
      lines: named('alreadySaved'),
    },
    { heading: 'Left out: deleted here earlier', lines: named('deletedHere') },
    { heading: `Left out: Farbay holds up to ${MAX_SERVERS} servers`, lines: named('noRoom') },
    { heading: 'Left out: could not be read', lines: report.problems },
  ]
  return sections.filter(({ lines }) => lines.length > 0)
}

export function adviseAfterImport({ servers, problems }: ImportReport): string {
  const has = (wanted: MergeOutcome) => servers.some(({ outcome }) => outcome === wanted)
  const advice = [
    servers.length + problems.length === 0 && 'The file holds no servers.',
    has('added') && 'A new server asks for its password when you first open it.',
  ]
  return advice.filter(Boolean).join(' ')
}
