import GlyphButton from '@/components/common/GlyphButton'
import { useTaskCommands } from '@/components/downloadStation/useTaskCommands'
import { canPause, canResume } from '@/lib/downloadStation/taskRules'
import type { ServerTask } from '@/types/downloadStation'

interface Props {
  task: ServerTask
  /** Called once the user has confirmed. */
  onDelete: () => void
}

export default function TaskButtons({ task, onDelete }: Props) {
  const { change, askAndRemove } = useTaskCommands()
  return (
    <>
      {canPause(task) && (
        <GlyphButton
          glyph="pause"
          label="Pause task"
          tone="accent"
          onPress={() => change('pause', [task])}
        />
      )}
      {canResume(task) && (
        <GlyphButton
          glyph="play"
          label="Resume task"
          tone="accent"
          onPress={() => change('resume', [task])}
        />
      )}
      <GlyphButton
        glyph="delete"
        label="Delete task"
        onPress={() => askAndRemove([task], onDelete)}
      />
    </>
  )
}
