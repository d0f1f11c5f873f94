import { format } from 'node:util'

import { screen } from '@testing-library/react-native'

import type { Http } from '@/types/http'

import { FLOWS, prepareNas } from './flows'
import { createNodeHttp } from '../../../dev/node/nodeHttp'
import { afterTest } from '../../support/cleanup'
import { createMemoryCloud } from '../../support/memoryCloud'
import { startNas } from '../../support/nas'
import { UNHURRIED } from '../../support/player'
import { renderApp } from '../../support/renderApp'
import { filesOn, textsWrittenTo } from '../../support/secrets'
import { createTestPhone } from '../../support/testPhone'

const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'] as const

/** Goes through every flow, and resolves to all the text that this left in each place. */
export async function gatherTraces() {
  const nas = await startNas()
  await prepareNas(nas)
  const cloud = createMemoryCloud()
  const phone = createTestPhone({
    ...UNHURRIED,
    http: httpWithVerboseErrors(),
    syncStore: cloud.connect(),
  })
  const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method))
  afterTest(() => consoleSpies.forEach((spy) => spy.mockRestore()))

  renderApp(phone)
  const screens: string[] = []
  for (const flow of FLOWS) {
    await flow(nas, phone)
    screens.push(...textsIn(screen.toJSON()))
  }

  return {
    nas,
    screens,
    cloud: textsWrittenTo(cloud),
    storage: textsWrittenTo(phone.storage),
    keychain: textsWrittenTo(phone.keychain),
    files: [...filesOn(phone), ...phone.thumbnailFolder.files.keys()],
    exports: phone.files.shared.map(({ content }) => String(content)),
    logs: consoleSpies.flatMap((spy) => spy.mock.calls).map((values) => format(...values)),
    urls: nas.requests.map(({ url }) => url),
  }
}

/** A phone's own errors can quote a URL. These quote the whole request. */
function httpWithVerboseErrors(): Http {
  const http = createNodeHttp()
  return (request) => http(request).catch(() => Promise.reject(new Error(JSON.stringify(request))))
}

/** All that is shown or read aloud, which leaves out what the user has typed into a field. */
function textsIn(node): string[] {
  if (!node) return []
  if (typeof node === 'string') return [node]
  if (Array.isArray(node)) return node.flatMap(textsIn)
  return textsIn([node.props.accessibilityLabel, node.props['aria-label'], node.children])
}
