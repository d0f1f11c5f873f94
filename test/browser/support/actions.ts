import type { Locator, Page } from '@playwright/test'

const LONG_PRESS_MS = 900

/** Earlier screens of a stack stay in the page, hidden, so only what shows is matched. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}

/** Taps each text or label in turn. Of several matches it takes the last, which is on top. */
export async function tap(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const labelled = page.getByLabel(name, { exact: true }).filter({ visible: true })
    await shown(page, name).or(labelled).last().click()
  }
}

export async function longPress(page: Page, text: string): Promise<void> {
  await shown(page, text).click({ delay: LONG_PRESS_MS })
}

export async function addDemoServers(page: Page): Promise<void> {
  await tap(page, 'Add demo servers')
  await shown(page, 'Office').waitFor()
}
