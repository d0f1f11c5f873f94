import { expect, type Page } from '@playwright/test'

import { addDemoServers, shown } from './support/actions'
import { test } from './support/test'

/** Playwright's own touch screen can only tap. */
async function swipeLeft(page: Page, text: string) {
  const { y } = (await shown(page, text).boundingBox())!
  const session = await page.context().newCDPSession(page)
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 300, y }],
  })
  for (let x = 280; x >= 80; x -= 20) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

test('swiping a server uncovers its Edit button', async ({ page }) => {
  await addDemoServers(page)

  await swipeLeft(page, 'Home')
  await shown(page, 'Edit').first().click()

  await expect(page.getByLabel('Display name')).toHaveValue('Home')
})
