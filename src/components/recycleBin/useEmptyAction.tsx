import type { Action } from '@/components/common/ActionSheet'
import ConfirmSheet from '@/components/common/ConfirmSheet'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { quoteName } from '@/lib/files/describeEntry'
import { parentOf } from '@/lib/files/paths'
import { emptyRecycleBin } from '@/stores/files/emptyRecycleBin'
import type { ServerPath } from '@/types/files'

import RecycleBinSize from './RecycleBinSize'

export function useEmptyAction(serverId: string): (binPath: string) => Action {
  const core = useCore()
  const sheets = useSheets()

  async function askAndEmpty(bin: ServerPath): Promise<void> {
    const serverName = core.servers.find(serverId)?.name ?? 'this server'
    const isConfirmed = await sheets.open<true>((close) => (
      <ConfirmSheet
        title={`Empty the recycle bin of ${quoteName(parentOf(bin.path))} on ${serverName}?`}
        message="Every user's items in this bin are deleted for good. This cannot be undone."
        confirmLabel="Empty recycle bin"
        isDestructive
        onClose={close}
      >
        <RecycleBinSize bin={bin} />
      </ConfirmSheet>
    ))
    if (isConfirmed) await emptyRecycleBin(core, bin)
  }

  return (path) => ({
    glyph: 'delete',
    label: 'Empty',
    isDestructive: true,
    onPress: () => askAndEmpty({ serverId, path }).catch(core.toasts.showError),
  })
}
