import EmptyState from '@/components/common/EmptyState'
import { hasKind } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { PreviewUnsupportedError, USE_ANOTHER_APP } from '@/lib/preview/previewLimits'

interface Props {
  error: Error
  isEmpty: boolean
}

export default function PhotoFailed({ error, isEmpty }: Props) {
  if (isEmpty) {
    return <EmptyState glyph="image" title="This file is empty" hint="There is nothing to show." />
  }
  if (error instanceof PreviewUnsupportedError) {
    return <EmptyState glyph="image" title={error.message} hint={USE_ANOTHER_APP} />
  }
  const glyph = hasKind(error, 'noPermission') ? 'lock' : 'alert'
  return <EmptyState glyph={glyph} title="Could not load this photo" hint={describeError(error)} />
}
