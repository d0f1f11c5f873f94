import { segmentsOf } from '@/lib/files/paths'

import type { Scratch } from './scratch'

export function browsingTests(scratch: Scratch) {
  test('the root lists the shared folder that the tests work in', async () => {
    const shares = await scratch.client.list('/')

    expect(shares.map((share) => share.name)).toContain(segmentsOf(scratch.folder)[0])
  })

  test('an empty folder lists nothing', async () => {
    expect(await scratch.client.list(scratch.folder)).toEqual([])
  })

  test('a missing folder is reported as not found', async () => {
    await expect(scratch.client.list(`${scratch.folder}/missing`)).rejects.toMatchObject({
      kind: 'notFound',
    })
  })

  test('a look-up answers for each path, in order', async () => {
    const found = await scratch.client.lookUp([`${scratch.folder}/missing`, scratch.folder])

    expect(found).toEqual([null, expect.objectContaining({ path: scratch.folder, isDir: true })])
  })
}
