import { expect, type Locator } from '@playwright/test'

import { addDemoServers, control, shown, tap } from './support/actions'
import { test } from './support/test'
import { pauseOnFirstSubtitle } from './support/video'

async function gapBetween(upper: Locator, lower: Locator) {
  const [above, below] = await Promise.all([upper.boundingBox(), lower.boundingBox()])
  return below.y - (above.y + above.height)
}

const SIDEWAYS = { width: 844, height: 390 }

test.beforeEach(({ page }) => addDemoServers(page))

test('subtitles stay in view while their delay and size are set', async ({ page }) => {
  await tap(page, 'Hide', 'Home', 'video', 'The Crossing', 'The Crossing S01E02 Evening.mp4')
  await pauseOnFirstSubtitle(page)
  const cue = shown(page, 'The sun is low.')
  await cue.waitFor()
  await page.setViewportSize(SIDEWAYS)

  await tap(page, 'Audio and subtitles', 'Delay, size and encoding…')

  await expect.poll(() => gapBetween(cue, shown(page, 'Subtitles'))).toBeGreaterThan(0)
})

test('the reason why a photo failed stays clear of the buttons', async ({ page, preview }) => {
  preview.home.files.write('/docs/2026/Lake.png', 'never fetched')
  await tap(page, 'Hide', 'Home', 'docs', '2026')
  await shown(page, 'Lake.png').waitFor()
  await page.context().setOffline(true)
  await tap(page, 'Lake.png')

  await page.setViewportSize(SIDEWAYS)

  const reason = control(page, /^The server did not answer/)
  await expect.poll(() => gapBetween(reason, page.getByLabel('Try again'))).toBeGreaterThan(0)
})
