import AppText from './AppText'
import BottomSheet from './BottomSheet'
import Button from './Button'

interface Props {
  title: string
  message: string
  confirmLabel: string
  isDestructive?: boolean
  onClose: (confirmed?: true) => void
}

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onClose,
}: Props) {
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        look={isDestructive ? 'danger' : 'filled'}
        onPress={() => onClose(true)}
      />
      <Button label="Cancel" look="plain" onPress={onClose} />
    </>
  )
  return (
    <BottomSheet title={title} onDismiss={onClose} footer={buttons}>
      <AppText tone="inkSoft">{message}</AppText>
    </BottomSheet>
  )
}
