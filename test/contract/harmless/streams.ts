import { sendRequest } from '@/lib/api/sendRequest'

import type { Scratch } from './scratch'
import { createNodeHttp } from '../../../dev/node/nodeHttp'

export function streamTests(scratch: Scratch) {
  test.each(['film.mp4', 'é 中 [1] #%.mkv'])(
    'the stream URL of %s serves a range by itself',
    async (name) => {
      scratch.files.write(`cache/${name}`, '0123456789')
      await scratch.client.upload(`cache/${name}`, scratch.folder)

      const url = await scratch.client.streamUrl(`${scratch.folder}/${name}`)
      const headers = { Range: 'bytes=3-5' }
      const response = await sendRequest(createNodeHttp(), { method: 'GET', url, headers })

      expect(response).toMatchObject({ status: 206, body: '345' })
    },
  )

  test('a missing file has no stream', async () => {
    await expect(scratch.client.streamUrl(`${scratch.folder}/missing.mp4`)).rejects.toMatchObject({
      kind: 'notFound',
    })
  })
}
