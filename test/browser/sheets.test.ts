import { expect } from '@playwright/test'

import { addDemoServers, longPress, tap } from './support/actions'
import { test } from './support/test'

test('a double tap on Delete does not answer the question that it raises', async ({
  page,
  preview,
}) => {
  const deletes = []
  preview.home.decideFaultsWith(({ api, method }) => {
    if (api === 'SYNO.FileStation.Delete') deletes.push(method)
  })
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
  // A delete that had been confirmed would have reached the NAS by then.
  await page.waitForTimeout(1500)

  expect(deletes).toEqual([])
})
