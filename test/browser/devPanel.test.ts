import { expect } from '@playwright/test'

import { addDemoServers, shown, tap } from './support/actions'
import { test } from './support/test'

test('a demo server still opens after a reload', async ({ page }) => {
  await addDemoServers(page)

  await page.reload()
  await tap(page, 'Office')

  await expect(shown(page, 'docs')).toBeVisible()
})

test('adding the demo servers twice lists each once', async ({ page }) => {
  await addDemoServers(page)

  await addDemoServers(page)

  await expect(shown(page, 'Home')).toHaveCount(1)
})

test('the panel names the flag for phones when the demo does not answer', async ({
  page,
  preview,
}) => {
  preview.home.setReachability('dropping')

  await tap(page, 'Add demo servers')

  await expect(shown(page, /--lan/)).toBeVisible()
})

test('a simulated share reaches the app', async ({ page }) => {
  await tap(page, 'Share a link')

  await expect(shown(page, 'Add a server in the app first')).toBeVisible()
})

test.describe('airplane mode', () => {
  test.beforeEach(async ({ page, preview }) => {
    preview.home.files.makeFolder('/docs/2026')
    await addDemoServers(page)
    await tap(page, 'Home')
    await shown(page, 'docs').waitFor()
    await tap(page, 'Airplane mode', 'docs')
  })

  test('brings up the offline banner', async ({ page }) => {
    await expect(shown(page, /^Offline/)).toBeInViewport()
  })

  test('once it ends, the folder loads by itself', async ({ page }) => {
    await shown(page, /^Offline/).waitFor()

    await tap(page, 'Airplane mode')

    await expect(shown(page, '2026')).toBeVisible()
  })
})
