import { ACCOUNTS } from '../../dev/fakeNas'
import { createNodeHttp } from '../../dev/node/nodeHttp'
import { startNas } from '../support/nas'

/** Strings go as they are, so that a test decides what is quoted. Other values go as JSON. */
export function encode(values) {
  return Object.entries(values)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)])
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&')
}

/** A fake NAS, and ways to talk to it that share nothing with the app's client. */
export async function startRaw(options?) {
  const nas = await startNas(options)
  const http = createNodeHttp()
  const { signal } = new AbortController()

  const send = (path, request = {}) =>
    http({ url: nas.url + path, method: 'GET', headers: {}, signal, ...request })

  async function post(values, headers = {}, cgi = 'entry.cgi') {
    const response = await send(`/webapi/${cgi}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded', ...headers },
      body: encode(values),
    })
    return JSON.parse(response.body)
  }

  function login({ username, password }, values = {}) {
    const version = nas.profile === '7.2' ? 7 : 6
    const routing = { api: 'SYNO.API.Auth', version, method: 'login' }
    return post({ ...routing, account: username, passwd: password, ...values }, {}, 'auth.cgi')
  }

  return { nas, send, post, login }
}

export async function startSignedIn(options?, loginValues = {}) {
  const raw = await startRaw(options)
  const { sid } = (await raw.login(ACCOUNTS.owner, loginValues)).data
  const cookie = { Cookie: `id=${sid}` }
  const call = (api, method, values = {}) =>
    raw.post({ api: `SYNO.FileStation.${api}`, version: 2, method, ...values }, cookie)
  return { ...raw, sid, cookie, call }
}
