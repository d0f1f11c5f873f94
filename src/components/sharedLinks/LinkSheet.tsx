import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Banner from '@/components/common/Banner'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import FactList from '@/components/files/details/FactList'
import { useLocale } from '@/context/useLocale'
import { quoteName } from '@/lib/files/describeEntry'
import { describeAudience, describeExpiry, LINK_PROBLEMS } from '@/lib/sharedLinks/describeLink'
import type { SharedLink } from '@/types/sharedLinks'

import { useLinkSharing } from './useLinkSharing'

interface Props {
  link: SharedLink
  /** The link was copied just before the sheet opened. */
  wasCopied?: boolean
  onClose: () => void
}

export default function LinkSheet({ link, wasCopied = false, onClose }: Props) {
  const locale = useLocale()
  const { copy, share } = useLinkSharing()
  // The button says so itself, since a toast would cover the link's terms.
  const [isCopied, setCopied] = useState(wasCopied)
  useAnnouncement(isCopied ? 'Link copied' : null)

  const problem = LINK_PROBLEMS[link.status]
  const facts = [
    { label: 'Status', value: problem },
    { label: 'Item', value: link.path },
    {
      label: 'Expires',
      value: link.expiry ? `${describeExpiry(link.expiry, locale)}, server time` : 'Never',
    },
    { label: 'Password', value: link.hasPassword ? 'Set' : 'None' },
  ]
  const footer = (
    <View style={styles.buttons}>
      <Button
        look="tinted"
        glyph={isCopied ? 'check' : 'copy'}
        label={isCopied ? 'Link copied' : 'Copy link'}
        onPress={() => copy(link).then(setCopied)}
        style={styles.button}
      />
      <Button glyph="share" label="Share…" onPress={() => share(link)} style={styles.button} />
    </View>
  )
  return (
    <BottomSheet title={`Link to ${quoteName(link.path)}`} onDismiss={onClose} footer={footer}>
      <AppText selectable variant="label">
        {link.url}
      </AppText>
      {!problem && <Banner tone="caution" glyph="warning" message={describeAudience(link)} />}
      <FactList facts={facts} />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, flexBasis: 130 },
})
