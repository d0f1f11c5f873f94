import { act, screen } from '@testing-library/react-native'

import { tap } from './gestures'
import { openFolder } from './renderApp'
import type { TestPhone } from './testPhone'

export async function openDownloads(
  nas: { url: string },
  choices?: Parameters<typeof openFolder>[2],
) {
  const opened = await openFolder(nas, '/', choices)
  await tap('Downloads', 'tab')
  return opened
}

export function share(phone: TestPhone, text: string) {
  act(() => phone.share(text))
}

/** The titles in the task list, from the top. */
export function shownTitles(): string[] {
  return screen.queryAllByTestId('task-title').map((title) => title.props.children)
}

/** In the folder picker, which has to be open. */
export async function chooseFolder(name: string) {
  await tap(name)
  await tap('Choose this folder')
}
