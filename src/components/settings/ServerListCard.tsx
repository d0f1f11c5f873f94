import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import ErrorText from '@/components/common/ErrorText'
import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useServers } from '@/context/useServers'
import { useSheets } from '@/context/useSheets'
import { describeError } from '@/lib/errors'
import { describeCount } from '@/lib/format'
import { exportServerList, importServerList } from '@/stores/cloud/importExport'

import ImportReportSheet from './ImportReportSheet'

export default function ServerListCard() {
  const core = useCore()
  const navigation = useRootNavigation()
  const servers = useServers()
  const importing = useImportServerList()
  const exporting = useMutation({ mutationFn: () => exportServerList(core) })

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
      <ErrorText message={exporting.error && describeError(exporting.error)} />
      <SettingRow
        glyph="saveToFolder"
        label="Import server list"
        hint="Adds and updates servers, and deletes none"
        disabled={importing.isPending}
        onPress={importing.mutate}
      />
      <ErrorText message={importing.error && describeError(importing.error)} />
    </GroupCard>
  )
}

/** Picks a file, merges it in and shows what became of each server. */
function useImportServerList(): UseMutationResult<void, Error, void> {
  const core = useCore()
  const sheets = useSheets()
  return useMutation({
    async mutationFn() {
      const report = await importServerList(core)
      if (report) void sheets.open((close) => <ImportReportSheet report={report} onClose={close} />)
    },
  })
}
