import type { Environment } from './environment/createEnvironment'
import { passwordOf, type Server } from './environment/servers'
import type { Random } from './random'
import type { Fault, RequestMatch } from '../../dev/nas/faults'
import type { NasRequest } from '../../dev/nas/http/request'

type InjectFault = (env: Environment, server: Server, random: Random) => void

const MAX_KILL_POINTS = 60
const MAX_KILL_POINTS_IN_JOB = 20
const READS_PER_ERROR = 10
// These requests are rare, and a fault in them can lose data, so they fail more often.
const RISKY_METHODS = ['start', 'create', 'rename', 'upload', 'download', 'pause', 'delete']

const REQUEST_FAULTS: Record<string, Fault> = {
  'request dropped': { kind: 'dropBefore' },
  'reply dropped after acting': { kind: 'dropAfter' },
  'body cut': { kind: 'cutBody' },
  'reply late': { kind: 'delay', delayMs: 20 },
  'HTML 200': { kind: 'html', status: 200 },
  'HTML 502': { kind: 'html', status: 502 },
}

/** From now on some of this server's requests go wrong: few in one run, many in another. */
export function injectRequestFaults(
  { log }: Environment,
  { name, nas }: Server,
  random: Random,
): void {
  const requestsPerFault = random.pick([5, 10, 30])
  nas.switches.losesFinalStatus = random.oneIn(5)
  nas.decideFaultsWith(({ api, method }) => {
    if (!random.oneIn(RISKY_METHODS.includes(method) ? 3 : requestsPerFault)) return undefined
    const event = random.pick(['session expired', ...Object.keys(REQUEST_FAULTS)])
    log.addEvent('Fault', event, `${name} ${api} ${method}`)
    if (event === 'session expired') nas.expireSessions()
    return REQUEST_FAULTS[event]
  })
}

/** From now on some reads of the phone's storage fail, and work at the next try. */
export function injectReadErrors({ log, phone: { storage } }: Environment, random: Random): void {
  const { getItem } = storage
  const justFailed = new Set<string>()
  storage.getItem = async (key) => {
    if (justFailed.delete(key) || !random.oneIn(READS_PER_ERROR)) return getItem(key)
    justFailed.add(key)
    log.addEvent('Fault', 'storage read error', key)
    throw new Error('The store is not available')
  }
}

/** Acts once, between the arrival of a request and the server's work on it. */
export function justBefore(
  { nas }: Server,
  match: RequestMatch,
  act: (request: NasRequest) => void,
): void {
  const { reached, release } = nas.inject(match, { kind: 'holdRequest' })
  void reached.then(act).then(release)
}

export function namesPath(path: string): RequestMatch['when'] {
  return ({ params }) => Object.values(params).flat().includes(path)
}

export function endOutages({ phone, servers }: Environment): void {
  for (const { nas } of servers) {
    nas.setReachability('up')
    nas.space.freeBytes = nas.space.totalBytes
  }
  phone.storage.failsToWrite = false
  if (!phone.state.isOnline) phone.setOnline(true)
}

const takeServerOffline: InjectFault = ({ log }, { name, nas }) => {
  log.addEvent('Fault', 'server offline', name)
  nas.setReachability('dropping')
}

const takePhoneOffline: InjectFault = ({ log, phone }) => {
  log.addEvent('Fault', 'phone offline')
  phone.setOnline(false)
}

const changePassword: InjectFault = ({ log }, server) => {
  log.addEvent('Fault', 'password changed', server.name)
  server.nas.setPassword('owner', `${passwordOf(server)}!`)
  server.nas.expireSessions()
}

const fillServer: InjectFault = ({ log }, { name, nas }) => {
  log.addEvent('Fault', 'server full', name)
  nas.space.freeBytes = 0
}

const fillStorage: InjectFault = ({ log, phone }) => {
  log.addEvent('Fault', 'storage full')
  phone.storage.failsToWrite = true
}

const requireCode: InjectFault = ({ log }, { name, nas }) => {
  log.addEvent('Fault', 'one-time code required', name)
  nas.accounts.get('owner')!.hasTwoFactor = true
  nas.revokeDeviceTokens()
  nas.expireSessions()
}

const killApp: InjectFault = ({ app }, _server, random) => {
  app.appProcess.killAfter(random.below(MAX_KILL_POINTS))
}

/** The app is killed soon after it next calls this method on the server. */
export function killAppAfter(method: string): InjectFault {
  return (env, server, random) => {
    const call = server.nas.inject({ method }, REQUEST_FAULTS['reply late'])
    void call.reached.then(() => env.app.appProcess.killAfter(random.below(MAX_KILL_POINTS_IN_JOB)))
  }
}

export const killAppDuringJob = killAppAfter('status')

const ENVIRONMENT_FAULTS = [
  [takeServerOffline],
  [takePhoneOffline],
  [changePassword],
  [requireCode],
  [fillServer],
  [fillStorage],
  [fillStorage, killAppDuringJob],
  [killApp],
  [killApp],
]

/** Outages are kept short, or little work would reach a server. */
export function injectRandomFault(env: Environment, random: Random): void {
  if (!random.oneIn(3)) endOutages(env)
  if (!random.oneIn(3)) return
  const server = random.pick(env.servers)
  random.pick(ENVIRONMENT_FAULTS).forEach((inject) => inject(env, server, random))
}
