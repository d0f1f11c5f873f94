import type { Scratch } from './scratch'

export function statusTests(scratch: Scratch) {
  test('the sync status has one entry each for Drive and Cloud Station', async () => {
    const entries = await scratch.client.syncStatus()

    expect(entries.map(({ service }) => service)).toEqual(['drive', 'cloudStation'])
  })

  test('the server names its DSM release', async () => {
    const { dsmVersion } = await scratch.client.systemInfo()

    expect(dsmVersion).toMatch(/^DSM \d/)
  })

  test('the load is a share of the whole, unless the account may not see it', async () => {
    const load = await scratch.client.systemLoad()

    expect(load?.memory ?? 0).toBeLessThanOrEqual(1)
  })

  test('any account sees a volume with a size', async () => {
    const { volumes } = await scratch.client.storageHealth()

    expect(volumes[0].totalBytes).toBeGreaterThan(0)
  })
}
