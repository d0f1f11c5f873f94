import { throwInvalidInput } from '@/lib/api/nasError'
import { MAX_SELECTED_ITEMS } from '@/lib/files/guards'
import { isShareRecycleBin } from '@/lib/files/recycleBin'
import type { Core } from '@/stores/createCore'
import type { ServerPath } from '@/types/files'
import type { FinishedJob } from '@/types/jobs'

/** An ordinary delete of all that the bin holds. The bin itself stays. */
export async function emptyRecycleBin(
  { connections, files }: Pick<Core, 'connections' | 'files'>,
  { serverId, path }: ServerPath,
): Promise<FinishedJob | null> {
  if (!isShareRecycleBin(path)) throwInvalidInput('Only a recycle bin can be emptied.')
  const entries = await connections.clientFor(serverId).list(path, { atMost: MAX_SELECTED_ITEMS })
  if (entries.length === 0) throwInvalidInput('The recycle bin is already empty.')
  const paths = entries.map((entry) => entry.path)
  return files.delete(serverId, paths)
}
