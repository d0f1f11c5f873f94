import { expect, type Page } from '@playwright/test'

import { shown, tap } from './support/actions'
import { test } from './support/test'
import { DEMO_SERVERS, type DemoServer } from '../../dev/demo/demoServers'
import { SELF_SIGNED_ADDRESS } from '../../dev/demo/selfSignedAddress'
import { RELAY_ID } from '../../dev/quickConnect/addresses'

const [HOME, OFFICE] = DEMO_SERVERS
const ONLY_DEMO_NOTICE = /reaches only the demo servers/

async function testAndSave(page: Page, { name, username, password }: DemoServer, address: object) {
  const fields = { 'Display name': name, ...address, Username: username, Password: password }
  for (const [label, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(text)
  }
  await tap(page, 'Test & Save')
}

test.describe("the demo's relay ID", () => {
  test.beforeEach(async ({ page }) => {
    await tap(page, 'Add server', 'Relay ID')
    await testAndSave(page, HOME, { 'QuickConnect ID': RELAY_ID })
  })

  test('leads to the shared folders', async ({ page }) => {
    await expect(shown(page, 'docs')).toBeVisible()
  })

  test('needs no address outside the demo', async ({ page }) => {
    await shown(page, 'docs').waitFor()

    await expect(shown(page, ONLY_DEMO_NOTICE)).toHaveCount(0)
  })
})

test("the demo's self-signed address opens once its certificate is trusted", async ({ page }) => {
  await tap(page, 'Add server', 'Address', 'Allow self-signed certificate')
  await testAndSave(page, OFFICE, { Host: SELF_SIGNED_ADDRESS.host })

  await tap(page, 'Trust and sign in')

  await expect(shown(page, 'docs')).toBeVisible()
})

test('for any other address, the preview says what it can reach', async ({ page, preview }) => {
  await tap(page, 'Add server', 'Address')

  await testAndSave(page, HOME, { Host: preview.url })

  await expect(shown(page, ONLY_DEMO_NOTICE)).toBeVisible()
})
