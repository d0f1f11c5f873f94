import { setTimeout } from 'node:timers/promises'

import type { Locator, Page } from '@playwright/test'

import { DOUBLE_TAP_MS, SAME_SPOT_DISTANCE } from '@/lib/doubleTap'

let lastClick = { x: NaN, y: NaN, timeMs: 0 }

/** Earlier screens of a stack stay in the page, hidden, so only what shows is matched. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}

/** Finds a text or a label. Of several matches it takes the last, which is on top. */
export function control(page: Page, name: string | RegExp): Locator {
  const labelled = page.getByLabel(name, { exact: true }).filter({ visible: true })
  return shown(page, name).or(labelled).last()
}

/** Taps each text or label in turn. */
export async function tap(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await tapOn(control(page, name))
  }
}

/** The app would take a quick click on the spot of the last one for a double tap, so that waits. */
export async function tapOn(target: Locator): Promise<void> {
  const { x, y } = await centreOf(target)
  if (Math.hypot(x - lastClick.x, y - lastClick.y) <= SAME_SPOT_DISTANCE + 1) {
    await setTimeout(Math.max(0, lastClick.timeMs + DOUBLE_TAP_MS - Date.now()))
  }
  await target.click()
  lastClick = { x, y, timeMs: Date.now() }
}

/** Waits until the target is in view and has stopped moving. */
export async function centreOf(target: Locator): Promise<{ x: number; y: number }> {
  await target.hover()
  return target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect()
    return { x: x + width / 2, y: y + height / 2 }
  })
}

/** Holds a row until it is selected, however long the computer takes. */
export async function longPress(page: Page, text: string): Promise<void> {
  await shown(page, text).hover()
  await page.mouse.down()
  await shown(page, '1 selected').waitFor()
  await page.mouse.up()
}

export async function addDemoServers(page: Page): Promise<void> {
  await tap(page, 'Add demo servers')
  await shown(page, 'Office').waitFor()
}
