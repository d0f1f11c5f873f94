import { DOWNLOAD } from '../../support/transferFaults'
import { startTransfers } from '../transfers/startTransfers'

async function startDownloading() {
  const app = await startTransfers()
  app.nas.files.write('/docs/box/a.txt', 'the only copy')
  app.nas.inject(DOWNLOAD, { kind: 'holdReply' })
  return { ...app, ids: await app.download('/docs/box/a.txt') }
}

test.each(['/docs/box/a.txt', '/docs/box'])(
  '%s cannot be deleted from under a download',
  async (path) => {
    const { core, serverId } = await startDownloading()

    await expect(core.files.delete(serverId, [path])).rejects.toThrow('A transfer still needs')
  },
)

test('a file can be deleted once its download is cancelled', async () => {
  const { nas, core, serverId, ids } = await startDownloading()
  await core.transfers.cancel(ids)

  await core.files.delete(serverId, ['/docs/box/a.txt'])

  expect(nas.files.names('/docs/box')).toEqual([])
})
