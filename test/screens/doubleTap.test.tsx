import { fireEvent, render, screen } from '@testing-library/react-native'

import Touchable from '@/components/common/Touchable'

let startMs = 0

const touch = (afterMs: number, pageY = 100) => ({
  timeStamp: startMs + afterMs,
  nativeEvent: { pageX: 100, pageY },
})

/** Presses one control and then another, and says whether the second press counted. */
function secondCounts(event: object, [isFirstRepeatable, isSecondRepeatable] = [false, false]) {
  const onSecond = jest.fn()
  render(
    <>
      <Touchable aria-label="First" isRepeatable={isFirstRepeatable} onPress={jest.fn()} />
      <Touchable aria-label="Second" isRepeatable={isSecondRepeatable} onPress={onSecond} />
    </>,
  )
  fireEvent.press(screen.getByLabelText('First'), touch(0))
  fireEvent.press(screen.getByLabelText('Second'), event)
  return onSecond.mock.calls.length > 0
}

beforeEach(() => void (startMs += 60_000))

test('a second tap on the same spot is ignored, whatever lies there by then', () => {
  expect(secondCounts(touch(200, 110))).toBe(false)
})

test('a tap on the same spot counts after a moment', () => {
  expect(secondCounts(touch(400))).toBe(true)
})

test('a quick tap on the next row counts', () => {
  expect(secondCounts(touch(100, 148))).toBe(true)
})

test('a press by a screen reader counts', () => {
  expect(secondCounts({ timeStamp: startMs + 100, nativeEvent: {} })).toBe(true)
})

test('quick taps on a repeatable control all count', () => {
  expect(secondCounts(touch(100), [true, true])).toBe(true)
})

test('a repeatable control that has just moved under the finger is not pressed', () => {
  expect(secondCounts(touch(100), [false, true])).toBe(false)
})
