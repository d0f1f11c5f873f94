import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { importServerList } from '@/stores/cloud/importExport'

import ImportReportSheet from './ImportReportSheet'

/** Picks a file, merges it in and shows what became of each server. */
export function useImportServerList(): UseMutationResult<void, Error, void> {
  const core = useCore()
  const sheets = useSheets()
  return useMutation({
    async mutationFn() {
      const report = await importServerList(core)
      if (report) void sheets.open((close) => <ImportReportSheet report={report} onClose={close} />)
    },
  })
}
