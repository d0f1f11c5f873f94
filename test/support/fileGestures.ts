import { screen } from '@testing-library/react-native'

import { longPress, tap } from './gestures'
import { startNas } from './nas'
import { type Texts, writeTexts } from './nasFiles'
import { openFolder } from './renderApp'

/** Launches the app on a NAS that holds these files, and opens a folder. */
export async function openFiles(texts: Texts, folder = '/docs') {
  const nas = await startNas()
  writeTexts(nas, texts)
  return { nas, ...(await openFolder(nas, folder)) }
}

export async function select(first: string, ...others: string[]) {
  await longPress(first)
  for (const name of others) await tap(name)
  await screen.findByText(`${others.length + 1} selected`)
}

export async function chooseFromMenu(name: string, action: string) {
  await tap(`More for ${name}`)
  await tap(action)
}

/** The button in the question has the same label as the one that raised it. */
export async function confirmDelete() {
  await screen.findByRole('heading', { name: /^Delete/ })
  await tap(/^Delete/)
}
