import AppText from '@/components/common/AppText'
import EmptyState from '@/components/common/EmptyState'
import GlyphButton from '@/components/common/GlyphButton'
import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import { useDialogs } from '@/components/common/useDialogs'
import JobList from '@/components/files/jobs/JobList'
import TransferSections from '@/components/transfers/TransferSections'
import { useListActions } from '@/components/transfers/useListActions'
import WaitingBanner from '@/components/transfers/WaitingBanner'
import { useCore } from '@/context/useCore'
import { useJobs } from '@/context/useJobs'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useServers } from '@/context/useServers'
import { useAllTransfers } from '@/context/useTransfers'
import { isPending } from '@/lib/transfers/transfer'

const WITH_BACKGROUND =
  'Keep Farbay open. If you leave, only files already under way can finish, and none with a self-signed server. The rest go on when you return.'
const WITHOUT_BACKGROUND =
  'Keep Farbay open. If you leave, the system may pause transfers until you return.'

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

function BackgroundNote() {
  const { fileTransport } = useCore().services
  return (
    <AppText variant="hint" tone="inkSoft">
      {fileTransport.runsInBackground ? WITH_BACKGROUND : WITHOUT_BACKGROUND}
    </AppText>
  )
}
