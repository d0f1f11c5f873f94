import { PROFILES, startNas } from '../support/nas'
import { startCoreWith } from '../support/startCore'

const MD5_OF_ABC = '900150983cd24fb0d6963f7d28e17f72'
const STATUS = { api: 'MD5', method: 'status' }

async function startWithFile(options?: Parameters<typeof startNas>[0]) {
  const nas = await startNas(options)
  nas.files.write('/docs/a.txt', 'abc')
  const { client } = await startCoreWith(nas)
  return { nas, readMd5: () => client.readMd5('/docs/a.txt', async () => undefined) }
}

test.each(PROFILES)("DSM %s gives a file's MD5", async (profile) => {
  const { readMd5 } = await startWithFile({ profile })

  expect(await readMd5()).toBe(MD5_OF_ABC)
})

test('a job that the server has forgotten is started once more', async () => {
  const { nas, readMd5 } = await startWithFile()
  nas.inject(STATUS, { kind: 'error', code: 599 })

  expect(await readMd5()).toBe(MD5_OF_ABC)
})

test('an empty result is no checksum', async () => {
  const { nas, readMd5 } = await startWithFile()
  nas.inject(STATUS, { kind: 'data', data: { finished: true, md5: '' } })

  await expect(readMd5()).rejects.toMatchObject({ errorCode: 'noChecksum' })
})
