import { expect } from '@playwright/test'

import { addDemoServers, shown, tap, tapOn } from './support/actions'
import { test } from './support/test'

test('the demo album goes on to its next track after a seek', async ({ page }) => {
  await addDemoServers(page)
  await tap(page, 'Home', 'music', 'Evening by the lake', '01 First light.mp3', /^Now playing/)
  await shown(page, '0:18').waitFor()

  await tapOn(page.getByRole('slider'))

  await expect(shown(page, 'Evening by the lake · 2 of 3')).toBeVisible()
})
