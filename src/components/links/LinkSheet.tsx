import { StyleSheet, View } from 'react-native'

import Banner from '@/components/common/Banner'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import FactList from '@/components/files/details/FactList'
import { quoteName } from '@/lib/files/describeEntry'
import { describeAudience, describeExpiry, LINK_PROBLEMS } from '@/lib/links/describeLink'
import type { SharedLink } from '@/types/finding'

import { useLinkHandover } from './useLinkHandover'

interface Props {
  link: SharedLink
  onClose: () => void
}

export default function LinkSheet({ link, onClose }: Props) {
  const { copy, share } = useLinkHandover()
  const problem = LINK_PROBLEMS[link.status]
  const facts = [
    { label: 'Status', value: problem },
    { label: 'Link', value: link.url },
    { label: 'Item', value: link.path },
    {
      label: 'Expires',
      value: link.expiry ? `${describeExpiry(link.expiry)}, server time` : 'Never',
    },
    { label: 'Password', value: link.hasPassword ? 'Set' : 'None' },
  ]
  const footer = (
    <View style={styles.buttons}>
      <Button
        look="tinted"
        glyph="copy"
        label="Copy link"
        onPress={() => copy(link)}
        style={styles.button}
      />
      <Button glyph="share" label="Share…" onPress={() => share(link)} style={styles.button} />
    </View>
  )
  return (
    <BottomSheet title={`Link to ${quoteName(link.path)}`} onDismiss={onClose} footer={footer}>
      {!problem && <Banner tone="caution" glyph="warning" message={describeAudience(link)} />}
      <FactList facts={facts} />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, flexBasis: 130 },
})
