import { appError } from '@/lib/errorCodes'
import { createToasts } from '@/stores/toastStore'

let toasts
beforeEach(() => {
  toasts = createToasts()
})

/** Dismisses each toast in turn, and gives the messages that showed. */
function readAll() {
  const messages = []
  while (toasts.store.getState().current) {
    messages.push(toasts.store.getState().current.message)
    toasts.dismiss()
  }
  return messages
}

test('a toast replaces one that is not a failure', () => {
  toasts.show('Copied')
  toasts.show('Moved')

  expect(readAll()).toEqual(['Moved'])
})

test('a failure does not wait behind an ordinary toast', () => {
  toasts.show('Copied')
  toasts.showFailure('Could not move')

  expect(readAll()).toEqual(['Could not move'])
})

test('a toast waits behind a failure', () => {
  toasts.showFailure('Could not move')
  toasts.show('Copied')

  expect(readAll()).toEqual(['Could not move', 'Copied'])
})

test('failures show in the order in which they came', () => {
  toasts.showFailure('Could not move')
  toasts.showFailure('Could not copy')

  expect(readAll()).toEqual(['Could not move', 'Could not copy'])
})

test('a failure that repeats shows once', () => {
  toasts.showFailure('Could not move')
  toasts.showFailure('Could not move')

  expect(readAll()).toEqual(['Could not move'])
})

test('only the three newest failures wait behind the one that shows', () => {
  for (const message of ['1', '2', '3', '4', '5', '6']) toasts.showFailure(message)

  expect(readAll()).toEqual(['1', '4', '5', '6'])
})

test('an error counts as a failure', () => {
  toasts.showError(appError('alreadyExists'))
  toasts.show('Copied')

  expect(readAll()).toEqual(['Already exists', 'Copied'])
})

test('a toast that has waited keeps its action', () => {
  const action = { label: 'View', onPress: jest.fn() }
  toasts.showFailure('Could not move')
  toasts.show('Copied', action)

  toasts.dismiss()

  expect(toasts.store.getState().current.action).toBe(action)
})

test('dismissing all but failures leaves the failures', () => {
  toasts.showFailure('Could not move')
  toasts.show('Copied')

  toasts.dismissAllButFailures()

  expect(readAll()).toEqual(['Could not move'])
})
