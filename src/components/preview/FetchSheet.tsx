import { type ReactNode, useEffect, useEffectEvent } from 'react'

import AppText from '@/components/common/AppText'
import Banner from '@/components/common/Banner'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import { useCore } from '@/context/useCore'
import { useLocale } from '@/context/useLocale'
import { describeError } from '@/lib/errors'
import { describeEntry } from '@/lib/files/describeEntry'
import { useLocalCopy } from '@/queries/usePreviews'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'
import type { LocalPath } from '@/types/localFiles'

import FetchProgress from './FetchProgress'

interface Props {
  source: FileSource
  entry: FileEntry
  /** Called as soon as the file is on the phone, and again for each tap on View. */
  onFetched: (file: LocalPath) => void
  /** Closing the sheet stops the fetch. */
  onClose: () => void
  footer?: ReactNode
}

/** Fetches a file that the system's viewer or another app is going to show. */
export default function FetchSheet({ source, entry, onFetched, onClose, footer }: Props) {
  const locale = useLocale()
  const { appLock } = useCore()
  const { data: copy, error, isPending } = useLocalCopy(source, entry)

  const handOver = useEffectEvent(onFetched)
  useEffect(() => {
    // The system's viewer and share sheet would open above the lock screen.
    if (copy) appLock.whenUnlocked(() => handOver(copy.path))
  }, [copy, appLock])

  return (
    <BottomSheet title={entry.name} onDismiss={onClose} footer={footer}>
      <AppText tone="inkSoft">{describeEntry(entry, locale)}</AppText>
      {isPending && <FetchProgress source={source} entry={entry} onCancel={onClose} />}
      {error && (
        <Banner tone="error" glyph="alert" message={describeError(error)}>
          <Button look="plain" label="Try again" onPress={source.retry} />
        </Banner>
      )}
      {copy && <Button glyph="show" label="View" onPress={() => onFetched(copy.path)} />}
    </BottomSheet>
  )
}
