import EmptyState from '@/components/common/EmptyState'
import GlyphButton from '@/components/common/GlyphButton'
import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import { useDialogs } from '@/components/common/useDialogs'
import JobList from '@/components/files/jobs/JobList'
import BackgroundNote from '@/components/transfers/BackgroundNote'
import HoldBanner from '@/components/transfers/HoldBanner'
import TransferSections from '@/components/transfers/TransferSections'
import { useListActions } from '@/components/transfers/useListActions'
import WaitingBanner from '@/components/transfers/WaitingBanner'
import { useJobs } from '@/context/useJobs'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useServers } from '@/context/useServers'
import { useAllTransfers } from '@/context/useTransfers'
import { isPending } from '@/lib/transfers/transfer'

export default function TransfersScreen() {
  const navigation = useRootNavigation()
  const { showMenu } = useDialogs()
  const listActions = useListActions()
  const servers = useServers()
  const hasJobs = useJobs().length > 0
  const transfers = useAllTransfers()
  const hasPending = transfers.some(isPending)

  const header = (
    <>
      <HoldBanner transfers={transfers} />
      {hasPending && servers.map((server) => <WaitingBanner key={server.id} server={server} />)}
      {hasPending && <BackgroundNote />}
      <JobList />
    </>
  )
  return (
    <Screen>
      <TopBar title="Transfers" onBack={navigation.goBack}>
        {transfers.length > 0 && (
          <GlyphButton
            glyph="more"
            label="More for all transfers"
            onPress={() => showMenu({ title: 'All transfers', actions: listActions() })}
          />
        )}
      </TopBar>
      {transfers.length > 0 || hasJobs ? (
        <TransferSections transfers={transfers} header={header} />
      ) : (
        <EmptyState
          glyph="transfers"
          title="No transfers"
          hint="Upload with the + button in a folder, or tap a file to download it. The server's own jobs show here too."
        />
      )}
    </Screen>
  )
}
