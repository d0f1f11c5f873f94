import type { Environment } from './environment/createEnvironment'
import { passwordOf, type Server } from './environment/servers'
import type { Random } from './random'
import type { Fault } from '../../dev/nas/faults'

type InjectFault = (env: Environment, server: Server, random: Random) => void

const MAX_KILL_POINTS = 60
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

export function reconnect({ phone, servers }: Environment): void {
  servers.forEach(({ nas }) => nas.setReachability('up'))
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

const killApp: InjectFault = ({ app }, _server, random) => {
  app.appProcess.killAfter(random.below(MAX_KILL_POINTS))
}

const ENVIRONMENT_FAULTS = [takeServerOffline, takePhoneOffline, changePassword, killApp, killApp]

/** Outages are kept short, or little work would reach a server. */
export function injectRandomFault(env: Environment, random: Random): void {
  if (!random.oneIn(3)) reconnect(env)
  if (random.oneIn(3)) random.pick(ENVIRONMENT_FAULTS)(env, random.pick(env.servers), random)
}
