import { isEqual } from 'es-toolkit'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Glyph from '@/components/common/Glyph'
import GlyphButton from '@/components/common/GlyphButton'
import StatusDot from '@/components/common/StatusDot'
import Touchable from '@/components/common/Touchable'
import { useCore } from '@/context/useCore'
import { useLocale } from '@/context/useLocale'
import type { ServerHeadline } from '@/context/useServerHeadlines'
import { describeCheckTime } from '@/lib/status/describeStatus'
import { toneOf } from '@/lib/status/severity'

interface Props {
  headline: ServerHeadline
  /** For a server that the app does not ask by itself. */
  offersCheck: boolean
}

// Each server's answer makes new headlines for all, and only its own row has changed.
export default memo(OtherServerRow, isEqual)

function OtherServerRow({ headline, offersCheck }: Props) {
  const locale = useLocale()
  const { statuses, activateServer } = useCore()
  const { server, severity, text, lastKnown } = headline
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint="Switches to this server"
        onPress={() => activateServer(server.id)}
        style={styles.line}
      >
        <StatusDot tone={toneOf(severity)} />
        <View style={styles.text}>
          <AppText variant="row">{server.name}</AppText>
          <AppText variant="hint" tone="inkSoft">
            {text}
          </AppText>
          {lastKnown && (
            <AppText variant="detail" tone="inkFaint">
              Checked {describeCheckTime(lastKnown.checkedAt, locale)}
            </AppText>
          )}
        </View>
        {!offersCheck && <Glyph name="chevronRight" size={18} tone="inkFaint" />}
      </Touchable>
      {offersCheck && (
        <GlyphButton
          glyph="retry"
          label={`Check ${server.name}`}
          onPress={() => statuses.check(server.id)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
})
