import { expect } from '@playwright/test'

import { addDemoServers, longPress, shown, tap } from './support/actions'
import { test } from './support/test'

test('a double tap on Delete does not answer the question that it raises', async ({ page }) => {
  await addDemoServers(page)
  await tap(page, 'Home', 'docs')
  await longPress(page, 'Budget.csv')
  await shown(page, 'Delete').hover()
  await page.clock.pauseAt(Date.now() + 60_000)

  await page.mouse.down()
  await page.mouse.up()
  await page.clock.runFor(250)
  await page.mouse.down()
  await page.mouse.up()
  await page.clock.resume()
  await tap(page, 'Cancel')

  await expect(shown(page, '1 selected')).toBeVisible()
})
