import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'
import { describeSeeding } from '@/lib/downloadStation/describeSeeding'

const CONFIRM_LABELS = { move: 'Move anyway', rename: 'Rename anyway' }

// The tasks are read when a selection or a menu opens, so this has passed by the user's next tap.
const MAX_WAIT_MS = 400

type ConfirmIfSeeding = (change: keyof typeof CONFIRM_LABELS, paths: string[]) => Promise<boolean>

/** Resolves to whether to go on. It asks only if some of the paths are known to be seeded. */
export function useSeedingQuestion(serverId: string): ConfirmIfSeeding {
  const { seeding } = useCore().downloadStation
  const { confirm } = useDialogs()
  return async (change, paths) => {
    const seeded = await seeding.find(serverId, paths, MAX_WAIT_MS)
    if (seeded.length === 0) return true
    return confirm({
      title: 'Still seeding',
      message: describeSeeding(seeded),
      confirmLabel: CONFIRM_LABELS[change],
    })
  }
}
