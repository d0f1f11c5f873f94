import { useState } from 'react'

import EmptyState from '@/components/common/EmptyState'
import GlyphButton from '@/components/common/GlyphButton'
import Screen from '@/components/common/Screen'
import TabStrip from '@/components/common/TabStrip'
import TopBar from '@/components/common/TopBar'
import { useDialogs } from '@/components/common/useDialogs'
import JobList from '@/components/files/jobs/JobList'
import HistoryList from '@/components/history/HistoryList'
import BackgroundNote from '@/components/transfers/BackgroundNote'
import PausedBanner from '@/components/transfers/PausedBanner'
import TransferSections from '@/components/transfers/TransferSections'
import { useListActions } from '@/components/transfers/useListActions'
import WaitingBanner from '@/components/transfers/WaitingBanner'
import { useJobs } from '@/context/useJobs'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useServers } from '@/context/useServers'
import { useAllTransfers } from '@/context/useTransfers'
import { isPending } from '@/lib/transfers/transfer'

const TABS = [
  { value: 'queue', label: 'Queue' },
  { value: 'history', label: 'History' },
]

export default function TransfersScreen() {
  const navigation = useRootNavigation()
  const { showMenu } = useDialogs()
  const listActions = useListActions()
  const servers = useServers()
  const hasJobs = useJobs().length > 0
  const transfers = useAllTransfers()
  const [tab, setTab] = useState('queue')
  const isQueueEmpty = transfers.length === 0 && !hasJobs
  const hasPending = transfers.some(isPending)

  const header = (
    <>
      <PausedBanner transfers={transfers} />
      {hasPending && servers.map((server) => <WaitingBanner key={server.id} server={server} />)}
      {hasPending && <BackgroundNote />}
      <JobList />
    </>
  )
  return (
    <Screen>
      <TopBar title="Transfers" onBack={navigation.goBack}>
        {tab === 'queue' && transfers.length > 0 && (
          <GlyphButton
            glyph="more"
            label="More for all transfers"
            onPress={() => showMenu({ title: 'All transfers', actions: listActions() })}
          />
        )}
      </TopBar>
      <TabStrip tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'history' && <HistoryList />}
      {tab === 'queue' && !isQueueEmpty && (
        <TransferSections transfers={transfers} header={header} />
      )}
      {tab === 'queue' && isQueueEmpty && (
        <EmptyState
          glyph="transfers"
          title="No transfers"
          hint="Upload with the + button in a folder, or tap a file to download it. The server's own jobs show here too."
        />
      )}
    </Screen>
  )
}
