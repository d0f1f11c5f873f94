import { useIsFocused } from '@react-navigation/native'

import type { Action } from '@/components/common/ActionSheet'
import GlyphButton from '@/components/common/GlyphButton'
import SearchField from '@/components/common/SearchField'
import TopBar from '@/components/common/TopBar'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { useDialogs } from '@/components/common/useDialogs'
import ServerBar from '@/components/shell/ServerBar'
import { useServers } from '@/context/useServers'
import type { TaskOrder, TaskView } from '@/lib/downloadStation/taskView'
import { describeCount } from '@/lib/format'
import type { ServerTask } from '@/types/downloadStation'

import { useTaskCommands } from './useTaskCommands'

interface Props {
  tasks: ServerTask[]
  view: TaskView
  onChangeView: (change: Partial<TaskView>) => void
}

const ORDERS: (Pick<Action, 'glyph' | 'label'> & { order: TaskOrder })[] = [
  { order: 'newest', glyph: 'clock', label: 'Newest first' },
  { order: 'oldest', glyph: 'restore', label: 'Oldest first' },
  { order: 'name', glyph: 'list', label: 'Name' },
  { order: 'size', glyph: 'disk', label: 'Largest first' },
  { order: 'speed', glyph: 'download', label: 'Fastest first' },
]

export default function TaskToolbar({ tasks, view, onChangeView }: Props) {
  const { showMenu } = useDialogs()
  const { clearFinished } = useTaskCommands()
  const servers = useServers()
  const isSearching = view.search !== null
  const goBack = () => onChangeView(isSearching ? { search: null } : { spansServers: false })
  useAndroidBack(goBack, useIsFocused() && (isSearching || view.spansServers))

  function openSortMenu(): void {
    const actions = ORDERS.map(({ order, ...looks }) => ({
      ...looks,
      isChosen: order === view.order,
      onPress: () => onChangeView({ order }),
    }))
    showMenu({ title: 'Sort by', actions })
  }

  function openOptionsMenu(): void {
    const finished = tasks.filter(({ status }) => status === 'finished')
    const orderLabel = ORDERS.find(({ order }) => order === view.order)?.label
    const actions: Action[] = [
      { glyph: 'sort', label: 'Sort by', hint: orderLabel, onPress: openSortMenu },
    ]
    if (servers.length > 1) {
      actions.unshift({
        glyph: 'server',
        label: 'All servers',
        hint: 'The tasks of every server in one list',
        isChosen: view.spansServers,
        onPress: () => onChangeView({ spansServers: !view.spansServers }),
      })
    }
    if (finished.length > 0) {
      actions.push({
        glyph: 'done',
        label: 'Clear finished',
        hint: describeCount(finished.length, 'task'),
        onPress: () => clearFinished(tasks),
      })
    }
    showMenu({ title: 'Downloads', actions })
  }

  const options = <GlyphButton glyph="more" label="Download options" onPress={openOptionsMenu} />
  if (view.search !== null) {
    const field = (
      <SearchField
        label="Search by title"
        text={view.search}
        onChange={(search) => onChangeView({ search })}
      />
    )
    return (
      <TopBar title={field} onBack={goBack}>
        {options}
      </TopBar>
    )
  }

  const buttons = (
    <>
      <GlyphButton
        glyph="search"
        label="Search tasks"
        onPress={() => onChangeView({ search: '' })}
      />
      {options}
    </>
  )
  if (!view.spansServers) return <ServerBar>{buttons}</ServerBar>
  return (
    <TopBar title="All servers" onBack={goBack}>
      {buttons}
    </TopBar>
  )
}
