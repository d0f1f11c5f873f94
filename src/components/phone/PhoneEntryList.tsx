import { useIsFocused } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { type ScrollViewProps, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import SelectionBar from '@/components/common/SelectionBar'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { useDialogs } from '@/components/common/useDialogs'
import FileRow from '@/components/files/FileRow'
import { useCheckboxReveal } from '@/components/files/selection/useSelection'
import { useLocale } from '@/context/useLocale'
import { describeEntry, shortNameOf } from '@/lib/files/describeEntry'
import { createSelection } from '@/stores/files/selectionStore'
import { PHONE_SOURCE_ID } from '@/stores/phone/phoneSource'
import { LIST_END_CLEARANCE } from '@/theme/metrics'
import type { FileEntry } from '@/types/files'

import PhonePicture from './PhonePicture'
import { useOpenOnPhone } from './useOpenOnPhone'
import { usePhoneActions } from './usePhoneActions'

interface Props {
  entries: FileEntry[]
  refreshControl: ScrollViewProps['refreshControl']
}

/** The rows of a downloaded folder, with the bar for those that are selected. */
export default function PhoneEntryList({ entries, refreshControl }: Props) {
  const locale = useLocale()
  const { showMenu } = useDialogs()
  const [selection] = useState(createSelection)
  const selected = useStore(selection.store, (state) => state.entries)
  const checkboxReveal = useCheckboxReveal(selection)
  const open = useOpenOnPhone()
  const actionsFor = usePhoneActions(selection.clear)
  useAndroidBack(selection.clear, useIsFocused() && selected.size > 0)

  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.path}
        renderItem={({ item }) => (
          <FileRow
            serverId={PHONE_SOURCE_ID}
            entry={item}
            detail={item.isDir ? 'Folder' : describeEntry(item, locale)}
            picture={<PhonePicture entry={item} />}
            selection={selection}
            checkboxReveal={checkboxReveal}
            onOpen={open}
            onMore={() => showMenu({ title: shortNameOf(item.path), actions: actionsFor([item]) })}
          />
        )}
        // Keeping the scroll position would hide a download that arrives above the first row.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
      {selected.size > 0 && (
        <SelectionBar
          count={selected.size}
          actions={actionsFor([...selected.values()])}
          onSelectAll={() => selection.selectAll(entries)}
          onClose={selection.clear}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  list: { paddingBottom: LIST_END_CLEARANCE },
})
