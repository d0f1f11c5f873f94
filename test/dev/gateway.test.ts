import { createDemoNetwork } from '../../dev/gateway/demoNetwork'
import { FAILED_HEADER, OUTSIDE_HEADER } from '../../dev/gateway/protocol'
import { startGateway } from '../../dev/gateway/startGateway'
import { addressesUnder } from '../../dev/quickConnect/addresses'
import { startFakeInternet } from '../../dev/tls/fakeInternet'
import { afterTest } from '../support/cleanup'
import { startNas } from '../support/nas'

const API_LIST = '/webapi/query.cgi?api=SYNO.API.Info&version=1&method=query'

async function startGatewayTo(nas) {
  const internet = await startFakeInternet()
  const gateway = await startGateway(createDemoNetwork(internet, [nas.port]))
  afterTest(gateway.close)
  return (action, argument, init?) => {
    const query = new URLSearchParams({ argument: JSON.stringify(argument) })
    return fetch(`http://127.0.0.1:${gateway.port}/${action}?${query}`, init)
  }
}

test('it sends the headers that a browser may not', async () => {
  const nas = await startNas()
  const call = await startGatewayTo(nas)
  const headers = { cookie: 'type=tunnel', referer: `${nas.url}/` }

  await call('forward', { url: nas.url + API_LIST, headers })

  expect(nas.requests[0].headers).toMatchObject(headers)
})

test('it passes on the range that a video asks for', async () => {
  const nas = await startNas()
  const call = await startGatewayTo(nas)

  await call('forward', { url: nas.url + API_LIST }, { headers: { Range: 'bytes=5-' } })

  expect(nas.requests[0].headers.range).toBe('bytes=5-')
})

test('it sends nothing to a server that is not one of the demo servers', async () => {
  const [demo, other] = [await startNas(), await startNas()]
  const call = await startGatewayTo(demo)

  await call('forward', { url: other.url + API_LIST })

  expect(other.requests).toEqual([])
})

test('it says when an address is outside the demo', async () => {
  const [demo, other] = [await startNas(), await startNas()]
  const call = await startGatewayTo(demo)

  const response = await call('forward', { url: other.url + API_LIST })

  expect(response.headers.has(OUTSIDE_HEADER)).toBe(true)
})

test('a closed port of the demo relay server is not outside the demo', async () => {
  const network = createDemoNetwork(await startFakeInternet(), [])
  const { wanName, lanIp } = addressesUnder('quickconnect.to')

  expect(network.includes({ host: wanName.host, port: lanIp.port })).toBe(true)
})

test('a probe cannot tell that a port outside the demo is open', async () => {
  const [demo, other] = [await startNas(), await startNas()]
  const call = await startGatewayTo(demo)
  const target = { host: '127.0.0.1', port: other.port, tls: false, timeoutMs: 60_000 }

  const response = await call('probe', target)

  expect(await response.json()).toEqual({ outcome: 'refused' })
})

test('it gives the browser no redirect to follow', async () => {
  const [demo, other] = [await startNas(), await startNas()]
  const call = await startGatewayTo(demo)
  demo.inject({ api: 'API.Info' }, { kind: 'redirect', location: other.url })

  const response = await call('forward', { url: demo.url + API_LIST })

  expect(response.status).toBe(307)
})

test('it reports a request that got no reply', async () => {
  const nas = await startNas()
  const call = await startGatewayTo(nas)
  nas.setReachability('dropping')

  const response = await call('forward', { url: nas.url + API_LIST })

  expect(response.headers.has(FAILED_HEADER)).toBe(true)
})
