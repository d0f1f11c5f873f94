import { readFileSync } from 'node:fs'

import { expect, type Page } from '@playwright/test'
import { range } from 'es-toolkit'

import { addDemoServers, shown, tap } from './support/actions'
import { test } from './support/test'

const PHOTO = readFileSync(require.resolve('../../assets/icon.png'))
const STEPS = 10

/** Each finger moves across the middle of the screen, from one x to another. */
async function drag(page: Page, ...fingers: [number, number][]) {
  const session = await page.context().newCDPSession(page)
  for (const step of range(STEPS + 1)) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([from, to]) => ({
        x: from + ((to - from) * step) / STEPS,
        y: 420,
      })),
    })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

test.beforeEach(({ page }) => addDemoServers(page))

test.describe('in the photo viewer', () => {
  test.beforeEach(async ({ page, preview }) => {
    range(1, 6).forEach((number) => preview.home.files.write(`/docs/2026/${number}.png`, PHOTO))
    await tap(page, 'Home', 'docs', '2026', '1.png')
    await page.getByAltText('2.png').waitFor({ state: 'attached' })
  })

  test('a swipe brings the next photo', async ({ page }) => {
    await drag(page, [350, 40])

    await expect(page.getByRole('heading', { name: '2.png' })).toBeVisible()
    await expect(page.getByAltText('2.png')).toBeInViewport({ ratio: 0.99 })
  })

  test('a pinch enlarges the photo', async ({ page }) => {
    const widthOfPhoto = async () => (await page.getByAltText('1.png').boundingBox()).width

    await drag(page, [170, 40], [220, 350])

    await expect.poll(widthOfPhoto).toBeGreaterThan(page.viewportSize().width * 1.5)
  })
})

test('one line of 1 MiB scrolls to its end with little of it mounted', async ({
  page,
  preview,
}) => {
  preview.home.files.write('/docs/2026/Line.txt', ' THE END'.padStart(1024 * 1024, 'x'))
  await tap(page, 'Home', 'docs', '2026', 'Line.txt')
  await page.mouse.move(200, 400)

  await expect(async () => {
    await page.mouse.wheel(0, 100_000)
    expect(await shown(page, /THE END/).count()).toBe(1)
  }).toPass({ intervals: [50] })

  expect(await page.getByTestId('text-block').count()).toBeLessThan(20)
})
