import { StyleSheet } from 'react-native'

import Glyph from '@/components/common/Glyph'
import GroupCard from '@/components/common/GroupCard'
import LabelWithHint from '@/components/common/LabelWithHint'
import StatusDot from '@/components/common/StatusDot'
import Touchable from '@/components/common/Touchable'
import { useCore } from '@/context/useCore'
import type { ServerLine } from '@/queries/useOtherServers'

interface Props {
  lines: ServerLine[]
}

export default function OtherServersCard({ lines }: Props) {
  const core = useCore()
  return (
    <GroupCard title="Other servers">
      {lines.map(({ server, severity, text }) => (
        <Touchable
          key={server.id}
          accessibilityHint="Switches to this server"
          onPress={() => core.activateServer(server.id)}
          style={styles.line}
        >
          <StatusDot tone={severity === 'unknown' ? 'inkSoft' : severity} />
          <LabelWithHint label={server.name} hint={text} />
          <Glyph name="chevronRight" size={18} tone="inkFaint" />
        </Touchable>
      ))}
    </GroupCard>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
})
