import type { Action } from '@/components/common/ActionSheet'
import GlyphButton from '@/components/common/GlyphButton'
import { useDialogs } from '@/components/common/useDialogs'

export type EditorKeyboard = 'ascii-capable' | 'default'

interface Props {
  keyboard: EditorKeyboard
  onChange: (keyboard: EditorKeyboard) => void
}

/** iOS curls quotes, which breaks code. Only its keyboard for Latin letters leaves them alone. */
export default function KeyboardButton({ keyboard, onChange }: Props) {
  const { showMenu } = useDialogs()

  const choice = (value: EditorKeyboard, label: string, hint: string): Action => ({
    glyph: 'keyboard',
    label,
    hint,
    isChosen: value === keyboard,
    onPress: () => onChange(value),
  })
  const actions = [
    choice('ascii-capable', 'For code', 'Straight quotes, and Latin letters only'),
    choice('default', 'For writing', 'All your languages, and curly quotes'),
  ]

  return (
    <GlyphButton
      glyph="keyboard"
      label="Keyboard"
      onPress={() => showMenu({ title: 'Keyboard', actions })}
    />
  )
}
