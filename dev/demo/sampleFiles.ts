import { addEdgeCaseFiles } from './edgeCaseFiles'
import { addHomeFiles } from './homeFiles'
import { addOfficeFiles } from './officeFiles'
import type { NasState } from '../nas/state'
import type { SampleSet } from '../nas/types'

// An uneven step, so that the dates look natural.
const AGE_STEP_MS = 2017 * 60_000

export async function addSampleFiles(
  { files, clock }: NasState,
  samples: SampleSet,
): Promise<void> {
  if (samples === 'home') addHomeFiles(files)
  else addOfficeFiles(files)
  await addEdgeCaseFiles(files)

  files.walk('/').forEach(({ entry }, index) => {
    entry.modifiedMs = clock.now() - index * AGE_STEP_MS
  })

  files.fill('/docs/Scans', 1200, (index) => `Scan ${1000 + index}.pdf`)
  files.fill('/archive/Sensor logs', 100_000, (index) => `reading-${100_000 + index}.dat`)
}
