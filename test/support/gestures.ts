import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, RefreshControl } from 'react-native'

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
}

export async function longPress(name: string | RegExp) {
  fireEvent(await screen.findByRole('button', { name }), 'longPress')
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function switchServer(name: string) {
  await tap(/^Switch server/)
  await tap(name)
}

export function pullToRefresh() {
  const controls = screen.UNSAFE_getAllByType(RefreshControl)
  const visible = controls.find((control) => !isHiddenFromAccessibility(control))
  act(() => visible.props.onRefresh())
}

export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'))
}

/** The names in the file list. They are in order only until the list has recycled a row. */
export function shownNames(): string[] {
  return screen.queryAllByTestId('entry-name').map((name) => name.props.children)
}
