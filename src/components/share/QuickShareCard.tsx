import { useStore } from 'zustand'

import type { Action } from '@/components/common/ActionSheet'
import AppText from '@/components/common/AppText'
import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import { useDialogs } from '@/components/common/useDialogs'
import TaskFolderRow from '@/components/downloadStation/adding/TaskFolderRow'
import { useServerChoices } from '@/components/shell/useServerChoices'
import { useCore } from '@/context/useCore'
import { usePrefs } from '@/context/usePrefs'
import { useServer } from '@/context/useServers'
import { defaultShareDestination } from '@/lib/downloadStation/quickShare'
import { ROOT } from '@/lib/files/paths'

const NO_DEFAULT = 'Whichever server is active'

export default function QuickShareCard() {
  const { servers, toasts } = useCore()
  const { showMenu } = useDialogs()
  const list = useStore(servers.store)
  const activeServerId = usePrefs((prefs) => prefs.activeServerId)
  const defaultServer = useServer(list.quickShare.defaultServerId)
  const destination = defaultShareDestination(list, activeServerId)

  // A folder belongs to its server, so the two are always saved together.
  function save(defaultServerId: string | null, defaultFolder = ROOT): void {
    servers.setQuickShare({ defaultServerId, defaultFolder }).catch(toasts.showError)
  }

  const serverChoices = useServerChoices(defaultServer?.id, save)
  const noDefault: Action = {
    glyph: 'server',
    label: NO_DEFAULT,
    isChosen: !defaultServer,
    onPress: () => save(null),
  }

  return (
    <GroupCard title="Quick share">
      <AppText variant="hint" tone="inkSoft">
        Where a link goes when you share it to Farbay from another app.
      </AppText>
      <SettingRow
        glyph="server"
        label="Default server"
        hint={defaultServer?.name ?? NO_DEFAULT}
        onPress={() =>
          showMenu({ title: 'Default server', actions: [...serverChoices, noDefault] })
        }
      />
      {destination && (
        <TaskFolderRow
          label="Default folder"
          destination={destination}
          onChange={({ serverId, path }) => save(serverId, path)}
        />
      )}
    </GroupCard>
  )
}
