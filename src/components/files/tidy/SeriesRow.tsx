import { StyleSheet } from 'react-native'

import Glyph from '@/components/common/Glyph'
import LabelWithHint from '@/components/common/LabelWithHint'
import PromptSheet from '@/components/common/PromptSheet'
import Touchable from '@/components/common/Touchable'
import FileGlyph from '@/components/files/FileGlyph'
import { useSheets } from '@/context/useSheets'
import { throwInvalidInput } from '@/lib/api/nasError'
import { parseTypedName, problemWithPlannedName } from '@/lib/files/names'
import { nameOf } from '@/lib/files/paths'
import { describeCount, joinDetails } from '@/lib/format'
import { GUTTER } from '@/theme/metrics'
import type { PlannedSeries } from '@/types/tidy'

interface Props {
  series: PlannedSeries
  onRename: (name: string) => void
}

export default function SeriesRow({ series: { folder, isNew, episodes }, onRename }: Props) {
  const sheets = useSheets()

  async function askForName(): Promise<void> {
    const name = await sheets.open<string>((close) => (
      <PromptSheet
        title="Name of the series"
        field={{ label: 'Name', autoCapitalize: 'words' }}
        initialText={nameOf(folder)}
        submitLabel="Use this name"
        onSubmit={(text) => close(parseSeriesName(text))}
        onDismiss={close}
      />
    ))
    if (name) onRename(name)
  }

  return (
    <Touchable accessibilityHint="Corrects the name" onPress={askForName} style={styles.row}>
      <FileGlyph kind="folder" size={24} />
      <LabelWithHint
        variant="section"
        label={nameOf(folder)}
        hint={joinDetails(
          isNew ? 'New folder' : 'Existing folder',
          describeCount(episodes.length, 'video'),
        )}
      />
      <Glyph name="edit" size={20} tone="accent" />
    </Touchable>
  )
}

function parseSeriesName(text: string): string {
  const name = parseTypedName(text)
  const problem = problemWithPlannedName(name)
  return problem ? throwInvalidInput(problem) : name
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 16,
    paddingHorizontal: GUTTER,
  },
})
