import { StyleSheet } from 'react-native'

import AppText from '@/components/common/AppText'
import { describeDate } from '@/lib/dates'
import { describeEntrySize } from '@/lib/files/describeEntry'
import type { Locale } from '@/types/device'
import type { FileEntry } from '@/types/files'

import type { ColumnWidths } from './useColumnWidths'

interface Props {
  entry: FileEntry
  widths: ColumnWidths
  locale: Locale
}

/** A row's size and date, in the columns of a tablet. */
export default function EntryCells({ entry, widths, locale }: Props) {
  return (
    <>
      <AppText variant="hint" tone="inkSoft" style={[styles.cell, { width: widths.size }]}>
        {describeEntrySize(entry)}
      </AppText>
      <AppText variant="hint" tone="inkSoft" style={[styles.cell, { width: widths.date }]}>
        {entry.mtime !== 0 && describeDate(entry.mtime, locale)}
      </AppText>
    </>
  )
}

const styles = StyleSheet.create({
  cell: { textAlign: 'right', fontVariant: ['tabular-nums'] },
})
