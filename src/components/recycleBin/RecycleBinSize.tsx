import AppText from '@/components/common/AppText'
import { describeFolderSize } from '@/lib/format'
import { useRecycleBinSize } from '@/queries/useRecycleBinSize'
import type { ServerPath } from '@/types/files'

interface Props {
  bin: ServerPath
}

export default function RecycleBinSize({ bin }: Props) {
  const { data, error } = useRecycleBinSize(bin)
  if (error || !data) {
    return (
      <AppText variant="label" tone="inkSoft">
        {error ? 'Size unknown' : 'Counting…'}
      </AppText>
    )
  }
  return <AppText variant="label">{describeFolderSize(data)}</AppText>
}
