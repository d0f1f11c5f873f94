import type { ReactNode } from 'react'

import EmptyState from '@/components/common/EmptyState'
import type { GlyphName } from '@/icons/glyphs'
import { hasKind } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { PreviewUnsupportedError } from '@/lib/preview/previewLimits'

const USE_ANOTHER_APP = 'Download it, or open it in another app.'

interface Props {
  /** What could not be done, such as 'Could not load this photo'. */
  title: string
  error: Error
  unsupportedGlyph: GlyphName
  /** Buttons, which show only if another try could help. */
  children?: ReactNode
}

export default function PreviewFailed({ title, error, unsupportedGlyph, children }: Props) {
  if (error instanceof PreviewUnsupportedError) {
    return <EmptyState glyph={unsupportedGlyph} title={error.message} hint={USE_ANOTHER_APP} />
  }
  const glyph = hasKind(error, 'noPermission') ? 'lock' : 'alert'
  return (
    <EmptyState glyph={glyph} title={title} hint={describeError(error)}>
      {children}
    </EmptyState>
  )
}
