import { expect, type Page } from '@playwright/test'

import { addDemoServers, shown, tap } from './support/actions'
import { test } from './support/test'

const TABLET = { width: 1180, height: 820 }
const SMALLEST_TARGET = 48

const ALBUM = ['Home', 'photo', 'Wallpapers']

/** The taps that lead to each screen, and a text that shows when it has loaded. */
const SCREENS = {
  Servers: { taps: [], text: 'Office' },
  'Add server': { taps: ['Add server'], text: 'Test & Save' },
  'a list of files': { taps: ALBUM, text: 'IMG_2240.jpg' },
  'a grid of files': { taps: [...ALBUM, 'View and sort', 'Grid', 'Done'], text: 'IMG_2240.jpg' },
  "a file's menu": { taps: [...ALBUM, 'More for IMG_2240.jpg'], text: 'Rename' },
  'the photo viewer': { taps: [...ALBUM, 'IMG_2240.jpg'], text: '1 of 8' },
  Downloads: { taps: ['Home', 'Downloads'], text: 'Downloading' },
  'Add task': { taps: ['Home', 'Downloads', 'Add task'], text: 'Destination' },
  Sync: { taps: ['Home', 'Sync'], text: 'Running' },
  Settings: { taps: ['Home', 'Settings'], text: 'Appearance' },
}

/** The visible controls that have no name or are too small for a thumb. */
function faultyControls(page: Page) {
  const controls = page.locator('[tabindex="0"][role], input:not([role]), textarea')
  return controls.filter({ visible: true }).evaluateAll(
    (elements, smallest) =>
      elements
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => ({
          name: element.ariaLabel || element.textContent,
          size: Math.min(element.offsetWidth, element.offsetHeight),
        }))
        .filter(({ name, size }) => !name || size < smallest),
    SMALLEST_TARGET,
  )
}

test.beforeEach(async ({ page }) => {
  await addDemoServers(page)
  await tap(page, 'Hide')
})

for (const [name, { taps, text }] of Object.entries(SCREENS)) {
  test(`every control of ${name} is accessible`, async ({ page }) => {
    await tap(page, ...taps)
    await shown(page, text).first().waitFor()

    expect(await faultyControls(page)).toEqual([])
  })
}

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET })

  test('the tabs are a rail down the side', async ({ page }) => {
    await tap(page, 'Home')

    expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 0, width: 176 })
  })

  test('a sheet keeps to a readable width', async ({ page }) => {
    await tap(page, 'Home', 'View and sort')

    expect(await page.getByRole('dialog').boundingBox()).toMatchObject({ width: 640 })
  })
})
