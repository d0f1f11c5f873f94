import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

import SettingRow from '@/components/common/SettingRow'
import { useCore } from '@/context/useCore'
import { describeSize } from '@/lib/format'

export default function ThumbnailCacheRow() {
  const { services, toasts } = useCore()
  const { thumbnailFolder } = services
  const [bytes, setBytes] = useState(0)
  const measure = useCallback(() => {
    thumbnailFolder.totalBytes().then(setBytes, toasts.showError)
  }, [thumbnailFolder, toasts])
  useFocusEffect(measure)

  function clear(): void {
    void thumbnailFolder
      .clear()
      .then(() => toasts.show('Thumbnail cache cleared'), toasts.showError)
      .then(measure)
  }

  return (
    <SettingRow
      glyph="photos"
      label="Clear thumbnail cache"
      hint={bytes > 0 ? `${describeSize(bytes)} in use` : 'Empty'}
      isImmediate
      onPress={clear}
    />
  )
}
