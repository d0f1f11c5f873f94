import type { Random } from './random'
import { passwordOf, type Server } from './world/servers'
import type { World } from './world/world'
import type { Fault } from '../../dev/nas/faults'

type Disturbance = (world: World, server: Server, random: Random) => void

const LONGEST_FUSE = 60
// These are few among the requests, and they are where a fault can do harm.
const TELLING_METHODS = ['start', 'create', 'rename', 'upload', 'download', 'pause', 'delete']

const SPOILT_REPLIES: Record<string, Fault> = {
  'request dropped': { kind: 'dropBefore' },
  'reply dropped after acting': { kind: 'dropAfter' },
  'body cut': { kind: 'cutBody' },
  'reply late': { kind: 'delay', delayMs: 20 },
  'HTML 200': { kind: 'html', status: 200 },
  'HTML 502': { kind: 'html', status: 502 },
}

/** From now on some of this server's requests go wrong: few in one run, many in another. */
export function spoilReplies({ ledger }: World, { name, nas }: Server, random: Random): void {
  const rarity = random.pick([5, 10, 30])
  nas.switches.losesFinalStatus = random.oneIn(5)
  nas.decideFaultsWith(({ api, method }) => {
    if (!random.oneIn(TELLING_METHODS.includes(method) ? 3 : rarity)) return undefined
    const event = random.pick(['session expired', ...Object.keys(SPOILT_REPLIES)])
    ledger.note('Fault', event, `${name} ${api} ${method}`)
    if (event === 'session expired') nas.expireSessions()
    return SPOILT_REPLIES[event]
  })
}

export function reconnect({ phone, servers }: World): void {
  servers.forEach(({ nas }) => nas.setReachability('up'))
  if (!phone.state.isOnline) phone.setOnline(true)
}

const takeServerOffline: Disturbance = ({ ledger }, { name, nas }) => {
  ledger.note('Fault', 'server offline', name)
  nas.setReachability('dropping')
}

const takePhoneOffline: Disturbance = ({ ledger, phone }) => {
  ledger.note('Fault', 'phone offline')
  phone.setOnline(false)
}

const changePassword: Disturbance = ({ ledger }, server) => {
  ledger.note('Fault', 'password changed', server.name)
  server.nas.setPassword('owner', `${passwordOf(server)}!`)
  server.nas.expireSessions()
}

const killApp: Disturbance = ({ app }, _server, random) => {
  app.life.endAfter(random.below(LONGEST_FUSE))
}

const DISTURBANCES = [takeServerOffline, takePhoneOffline, changePassword, killApp, killApp]

/** Outages are kept short, or little work would reach a server. */
export function disturb(world: World, random: Random): void {
  if (!random.oneIn(3)) reconnect(world)
  if (random.oneIn(3)) random.pick(DISTURBANCES)(world, random.pick(world.servers), random)
}
