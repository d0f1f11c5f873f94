import GlyphButton from '@/components/common/GlyphButton'
import { useRootNavigation } from '@/context/useRootNavigation'

export default function TransfersButton() {
  const navigation = useRootNavigation()
  return (
    <GlyphButton
      glyph="transfers"
      label="Transfers"
      onPress={() => navigation.navigate('Transfers')}
    />
  )
}
