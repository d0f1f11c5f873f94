import { range } from 'es-toolkit'

import { ACCOUNTS } from '../../dev/fakeNas'
import { connect } from '../support/connect'
import { runJob } from '../support/jobs'
import { startNas } from '../support/nas'

const LIST = { api: 'FileStation.List', method: 'list' }
const odd = (field, value?) => ({ kind: 'oddField', field, value })

let nas, client, problems
beforeEach(async () => {
  nas = await startNas()
  problems = []
  const onConnection = (problem) => problem && problems.push(problem)
  client = await connect(nas.url, ACCOUNTS.owner.username, ACCOUNTS.owner.password, {
    onConnection,
  })
  range(100, 160).forEach((number) => nas.files.write(`/docs/${number}.txt`, 'A'))
})

describe('a reply with an odd field', () => {
  test('is no lost connection', async () => {
    nas.inject(LIST, odd('files', 'none'))

    await expect(client.listPage('/docs')).rejects.toMatchObject({ kind: 'unreadableReply' })
    expect(problems).toEqual([])
  })

  test('leaves a write to be looked into, and does not send it again', async () => {
    nas.inject({ method: 'start' }, odd('taskid', 7))

    const starting = client.startJob('delete', ['/docs/100.txt'])

    await expect(starting).rejects.toMatchObject({ kind: 'answerLost' })
    expect(nas.callsTo('FileStation.Delete', 'start')).toHaveLength(1)
    expect(problems).toEqual([])
  })

  test('does not make a file pass for missing', async () => {
    nas.inject({ api: 'FileStation.List', method: 'getinfo' }, odd('files.0.isdir'))

    const looking = client.lookUp(['/docs/100.txt'])

    await expect(looking).rejects.toMatchObject({ kind: 'unreadableReply' })
  })

  test.each([
    ['skipstatus', 'done'],
    ['finished', 'unknown'],
  ])('null for a job’s %s leaves the job %s', async (field, state) => {
    nas.inject({ method: 'status' }, odd(field, null), Infinity)

    const job = await runJob(client, 'copy', ['/docs/100.txt'], { destination: '/video' })

    expect(job.state).toBe(state)
  })
})

describe('a listing', () => {
  async function readTwoPages() {
    const first = await client.listPage('/docs')
    return [first, await client.listPage('/docs', { cursor: first.next })]
  }

  test('without a total is read to its end', async () => {
    nas.inject(LIST, odd('total'), Infinity)

    const [first, second] = await readTwoPages()

    expect([first.entries.length, second.entries.length, second.next]).toEqual([50, 10, null])
  })

  test('with an odd row at the edge of two pages counts it once, and keeps its place', async () => {
    nas.inject(LIST, odd('files.49.name', null))
    nas.inject(LIST, odd('files.0.name', null))

    const [first, second] = await readTwoPages()

    expect([first.entries.length, first.unreadableCount]).toEqual([49, 1])
    expect([second.entries.length, second.unreadableCount, second.shifted]).toEqual([10, 0, false])
  })

  test('with an odd row never passes for the whole folder', async () => {
    nas.inject(LIST, odd('files.3.name', null))

    await expect(client.list('/docs')).rejects.toThrow('1 item could not be read')
  })
})

test('a link that may be among the unreadable ones does not count as revoked', async () => {
  const { id } = nas.finding.sharing.add({ path: '/docs/100.txt' })
  nas.inject({ method: 'delete' }, { kind: 'dropBefore' })
  nas.inject({ api: 'FileStation.Sharing', method: 'list' }, odd('links.0.url'))

  await expect(client.revokeSharedLink(id)).rejects.toMatchObject({ kind: 'answerLost' })
})
