import { render, screen, within } from '@testing-library/react-native'
import { Dimensions, ScrollView } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'

function renderSheetAboveKeyboard(room: number) {
  jest.mocked(useKeyboardState).mockReturnValue(Dimensions.get('window').height - room)
  const footer = <Button label="Save" onPress={jest.fn()} />
  render(<BottomSheet title="Rename" onDismiss={jest.fn()} footer={footer} />)
}

const scrollingPart = () => within(screen.UNSAFE_getByType(ScrollView))

test("a sheet's buttons stay in place above the keyboard", () => {
  renderSheetAboveKeyboard(400)

  expect(scrollingPart().queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen()
})

test("a sheet's buttons scroll with its fields where the keyboard leaves little room", () => {
  renderSheetAboveKeyboard(190)

  expect(scrollingPart().getByRole('button', { name: 'Save' })).toBeOnTheScreen()
})

test('a button that was disabled tells the system that it is enabled again', () => {
  render(<Button label="Choose" disabled onPress={jest.fn()} />)

  screen.rerender(<Button label="Choose" disabled={false} onPress={jest.fn()} />)

  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false)
})
