import { expect } from '@playwright/test'

import { addDemoServers, longPress, shown, tap } from './support/actions'
import { test } from './support/test'

test('a double tap on Delete does not answer the question that it raises', async ({ page }) => {
  await addDemoServers(page)
  await tap(page, 'Home', 'docs')
  await longPress(page, 'Budget.csv')
  await page.clock.pauseAt(Date.now() + 60_000)

  await tap(page, 'Delete')
  await page.clock.runFor(250)
  const confirmation = page.getByRole('dialog').getByRole('button', { name: 'Delete' })
  await confirmation.waitFor()
  await confirmation.click({ force: true })
  await page.clock.resume()
  await tap(page, 'Close')

  await expect(shown(page, '1 selected')).toBeVisible()
})
