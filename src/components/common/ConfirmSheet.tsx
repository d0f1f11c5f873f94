import type { ReactNode } from 'react'

import AppText from './AppText'
import BottomSheet from './BottomSheet'
import Button from './Button'

interface Props {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  onClose: (confirmed?: true) => void
  /** Shown above the message. */
  children?: ReactNode
}

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
  children,
}: Props) {
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        look={isDestructive ? 'danger' : 'filled'}
        onPress={() => onClose(true)}
      />
      <Button label={cancelLabel} look="plain" onPress={onClose} />
    </>
  )
  return (
    <BottomSheet title={title} onDismiss={onClose} footer={buttons}>
      {children}
      <AppText tone="inkSoft">{message}</AppText>
    </BottomSheet>
  )
}
