import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import { useRootNavigation } from '@/context/useRootNavigation'

interface Props {
  title: string
  shared: 'link' | 'file'
  onDismiss: () => void
}

export default function NoServerSheet({ title, shared, onDismiss }: Props) {
  const navigation = useRootNavigation()

  function addServer(): void {
    onDismiss()
    navigation.navigate('ServerForm', {})
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Add a server" onPress={addServer} />}
    >
      <EmptyState
        glyph="server"
        title="Add a server in the app first"
        hint={`Then share the ${shared} again.`}
      />
    </BottomSheet>
  )
}
