import { expect, type Locator, type Page } from '@playwright/test'

import { DOUBLE_TAP_MS } from '@/lib/doubleTap'

import { addDemoServers, centreOf, control, longPress, shown, tap } from './support/actions'
import { test } from './support/test'
import { DOWNLOAD } from '../support/transferFaults'

const GAP_MS = 200
// Whatever a second tap had started would show by then.
const SETTLE_MS = 1000

/**
 * Taps twice on one spot, the second time once `moved` shows what the first has done. Each touch
 * carries its own time, as on a phone, so a slow computer cannot stretch the gap.
 */
async function doubleTap(page: Page, target: Locator, moved: Locator) {
  await page.waitForTimeout(DOUBLE_TAP_MS)
  const spot = await centreOf(target)
  const session = await page.context().newCDPSession(page)
  const startMs = Date.now()

  // The lift is sent without waiting for the app, which would otherwise see a long press when busy.
  async function touch(timeMs: number) {
    const timestamp = timeMs / 1000
    await Promise.all([
      session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [spot],
        timestamp,
      }),
      session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp }),
    ])
  }

  await touch(startMs)
  await moved.waitFor()
  await touch(startMs + GAP_MS)
  await page.waitForTimeout(SETTLE_MS)
}

test.beforeEach(async ({ page, preview }) => {
  preview.home.files.write('/docs/A folder/A subfolder/deep.txt', 'text')
  await addDemoServers(page)
  await tap(page, 'Home', 'docs')
})

test('a double tap on a folder does not open its subfolder', async ({ page }) => {
  await doubleTap(page, shown(page, 'A folder'), shown(page, 'A subfolder'))

  await expect(shown(page, 'deep.txt')).toBeHidden()
})

test('a double tap on Close does not also leave the folder', async ({ page }) => {
  await tap(page, 'Back', 'video', 'Alpine lake.mp4')

  await doubleTap(page, control(page, 'Close'), shown(page, 'Northern lights.mkv'))

  await expect(shown(page, 'Northern lights.mkv')).toBeVisible()
})

test('a double tap on Delete does not answer the question that it raises', async ({ page }) => {
  await longPress(page, 'Budget.csv')

  await doubleTap(page, control(page, 'Delete'), page.getByRole('dialog'))

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Delete' })).toBeVisible()
})

test('a double tap on Cancel does not cancel the next transfer too', async ({ page, preview }) => {
  preview.home.inject(DOWNLOAD, { kind: 'holdRequest' })
  preview.home.inject(DOWNLOAD, { kind: 'holdRequest' })
  await longPress(page, 'Budget.csv')
  await tap(page, 'Packing list.md', 'Download', /^Transfers/)
  const cancelButtons = page.getByLabel(/^Cancel (Budget|Packing)/)

  await doubleTap(page, cancelButtons.first(), control(page, /^Retry (Budget|Packing)/))

  await expect(cancelButtons).toHaveCount(1)
})

test('a double tap on Pause does not resume', async ({ page, preview }) => {
  preview.home.downloadStation.add({ title: 'new.iso', status: 'downloading' })
  await tap(page, 'Downloads')

  await doubleTap(page, control(page, 'Pause new.iso'), control(page, 'Resume new.iso'))

  await expect(control(page, 'Resume new.iso')).toBeVisible()
})

test('a double tap on Add does not close its report', async ({ page }) => {
  await tap(page, 'Downloads', 'Add task')
  await page.getByLabel('Links', { exact: true }).fill('https://mirror.example/new.iso\nhello')

  await doubleTap(page, control(page, 'Add'), control(page, 'Done'))

  await expect(control(page, 'Done')).toBeVisible()
})
