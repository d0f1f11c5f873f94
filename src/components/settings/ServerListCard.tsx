import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import { useDialogs } from '@/components/common/useDialogs'
import { useAskAboutDuplicate } from '@/components/servers/useAskAboutDuplicate'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useServers } from '@/context/useServers'
import { useSheets } from '@/context/useSheets'
import { describeCount } from '@/lib/format'
import { exportServerList } from '@/stores/cloud/exportList'
import { importServerList } from '@/stores/cloud/importList'

import ImportReportSheet from './ImportReportSheet'

export default function ServerListCard() {
  const core = useCore()
  const navigation = useRootNavigation()
  const servers = useServers()
  const importing = useImportServerList()
  const exporting = useMutation({
    mutationFn: () => exportServerList(core),
    onError: (error) => core.toasts.showError(error),
  })

  return (
    <GroupCard title="Server list">
      <SettingRow
        glyph="server"
        label="Manage servers"
        hint={describeCount(servers.length, 'server')}
        onPress={() => navigation.navigate('Servers', undefined, { pop: true })}
      />
      <SettingRow
        glyph="share"
        label="Export server list"
        hint="A file without passwords, for iOS or Android"
        disabled={servers.length === 0 || exporting.isPending}
        onPress={exporting.mutate}
      />
      <SettingRow
        glyph="saveToFolder"
        label="Import server list"
        hint="Adds and updates servers, and deletes none"
        disabled={importing.isPending}
        onPress={importing.mutate}
      />
    </GroupCard>
  )
}

/** Picks a file, merges it in and shows what became of each server. */
function useImportServerList(): UseMutationResult<void, Error, void> {
  const core = useCore()
  const sheets = useSheets()
  const { confirm } = useDialogs()
  const askAboutDuplicate = useAskAboutDuplicate()
  const askToRestore = (names: string[]) =>
    confirm({
      title: `Bring back ${describeCount(names.length, 'deleted server')}?`,
      message: `The file holds ${names.join(', ')}, which you deleted earlier.`,
      confirmLabel: 'Bring back',
    })

  return useMutation({
    onError: (error) => core.toasts.showError(error),
    async mutationFn() {
      const report = await importServerList(core, { askToRestore, askAboutDuplicate })
      if (report) void sheets.open((close) => <ImportReportSheet report={report} onClose={close} />)
    },
  })
}
