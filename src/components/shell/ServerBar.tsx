import type { ReactNode } from 'react'

import TopBar from '@/components/common/TopBar'
import TransfersButton from '@/components/transfers/TransfersButton'

import ServerSwitcher from './ServerSwitcher'

interface Props {
  onBack?: () => void
  /** The screen's own buttons. */
  children?: ReactNode
}

/** The header of the tabs that show a server. */
export default function ServerBar({ onBack, children }: Props) {
  return (
    <TopBar title={<ServerSwitcher />} onBack={onBack}>
      {children}
      <TransfersButton />
    </TopBar>
  )
}
