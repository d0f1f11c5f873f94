import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import FactList from '@/components/files/details/FactList'
import { useServer } from '@/context/useServers'
import { describeItems } from '@/lib/files/describeEntry'
import { joinDetails } from '@/lib/format'
import { useTotalSize } from '@/queries/useTotalSize'
import type { BetweenServersQuestion, FolderSizes } from '@/types/trees'

import { describeTotalSize } from './describeTotalSize'

interface Props {
  question: BetweenServersQuestion
  onClose: (sizes?: FolderSizes) => void
}

/** Its button does not wait for the count. */
export default function BetweenServersSheet({ question, onClose }: Props) {
  const { sourceId, entries, folder, isMove, mayBeOneNas } = question
  const source = useServer(sourceId)
  const target = useServer(folder.serverId)
  const size = useTotalSize(sourceId, entries)
  const verb = isMove ? 'Move' : 'Copy'

  const buttons = (
    <>
      <Button label={verb} onPress={() => onClose(size.folderSizes)} />
      <Button label="Cancel" look="plain" onPress={onClose} />
    </>
  )
  return (
    <BottomSheet
      title={`${verb} ${describeItems(entries.map(({ path }) => path))} to another server?`}
      onDismiss={onClose}
      footer={buttons}
    >
      <FactList
        facts={[
          { label: 'From', value: source?.name },
          { label: 'To', value: joinDetails(target?.name, folder.path) },
          { label: 'Size', value: describeTotalSize(size) },
        ]}
      />
      <AppText tone="inkSoft">
        The bytes pass through this phone: it downloads each file and uploads it again.
        {isMove && !mayBeOneNas && ' An original is deleted only once its copy has been verified.'}
        {isMove && ' A move between servers has no Undo.'}
      </AppText>
      {isMove && mayBeOneNas && (
        <AppText tone="caution">
          These two servers may be the same NAS, so the originals will stay.
        </AppText>
      )}
    </BottomSheet>
  )
}
