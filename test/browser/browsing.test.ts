import { readFileSync } from 'node:fs'

import { expect, type Page } from '@playwright/test'

import { addDemoServers, longPress, shown, tap } from './support/actions'
import { test } from './support/test'

const PICTURE = readFileSync(require.resolve('../../assets/icon.png'))
const ROW_NAME = /^file-\d+\.txt$/

async function mountedRowNumbers(page: Page): Promise<number[]> {
  const names = await shown(page, ROW_NAME).allTextContents()
  return names.map((name) => Number(name.replace(/\D/g, '')))
}

async function scrollPastRow(page: Page, rowNumber: number) {
  await shown(page, 'file-000002.txt').hover()
  await expect(async () => {
    await page.mouse.wheel(0, 5000)
    const numbers = await mountedRowNumbers(page)
    expect(Math.max(...numbers)).toBeGreaterThan(rowNumber)
  }).toPass({ intervals: [50] })
}

test.beforeEach(({ page }) => addDemoServers(page))

for (const server of ['Home', 'Office']) {
  test(`a folder of the ${server} demo server opens`, async ({ page, preview }) => {
    preview[server.toLowerCase()].files.write('/docs/2026/Budget.txt', 'figures')

    await tap(page, server, 'docs', '2026')

    await expect(shown(page, 'Budget.txt')).toBeInViewport()
  })
}

test('a photo shows its thumbnail', async ({ page, preview }) => {
  preview.home.files.write('/docs/2026/Logo.png', PICTURE)

  await tap(page, 'Home', 'docs', '2026')

  const picture = page.getByRole('button', { name: 'Logo.png' }).locator('img')
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0)
})

test('a folder of 100,000 entries pages on with few rows mounted', async ({ page, preview }) => {
  preview.home.files.fill('/docs/2026', 100_000)
  await tap(page, 'Home', 'docs', '2026')

  await scrollPastRow(page, 1500)

  expect(await shown(page, ROW_NAME).count()).toBeLessThan(100)
})

test('going back finds a folder scrolled as it was left', async ({ page, preview }) => {
  for (let year = 1950; year < 1990; year += 1) {
    preview.home.files.write(`/docs/2026/Year ${year}/Notes.txt`, 'notes')
  }
  await tap(page, 'Home', 'docs', '2026')
  await shown(page, 'Year 1952').hover()
  await page.mouse.wheel(0, 1200)
  await tap(page, 'Year 1970')
  await shown(page, 'Notes.txt').waitFor()

  await tap(page, 'Back')

  await expect(shown(page, 'Year 1970')).toBeInViewport()
})

test('holding a row brings the actions into view', async ({ page, preview }) => {
  preview.home.files.write('/docs/2026/Budget.txt', 'figures')
  await tap(page, 'Home', 'docs', '2026')

  await longPress(page, 'Budget.txt')

  await expect(shown(page, 'Cut')).toBeInViewport()
})
