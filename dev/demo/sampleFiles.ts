import type { NasState } from '../nas/state'
import type { SampleSet } from '../nas/types'

export async function addSampleFiles({ files }: NasState, samples: SampleSet): Promise<void> {
  files.write('/docs/Read me.txt', `Shared documents of the ${samples} server.\n`)
  files.fill('/docs/Scans', 1200)
}
