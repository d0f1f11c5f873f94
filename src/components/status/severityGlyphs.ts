import type { GlyphName } from '@/icons/glyphs'
import type { Severity } from '@/types/status'

export const SEVERITY_GLYPHS: Record<Severity, GlyphName> = {
  error: 'alert',
  caution: 'warning',
  unknown: 'info',
  ok: 'done',
}
