import { withholdDemoId } from '../../dev/preview/demoRelayId'

const DIRECTORY = 'https://global.quickconnect.to/Serv.php'

test.each([
  ['a lookup of the demo ID', DIRECTORY, '[{"serverID":"farbay-demo"}]'],
  ['a lookup of it in capitals', DIRECTORY, '[{"serverID":"Farbay-Demo"}]'],
  ['a ping of its direct name', 'https://farbay-demo.direct.quickconnect.cn:5001/', undefined],
])('on a phone, %s is never sent', async (_, url, body) => {
  const phoneHttp = jest.fn()

  await withholdDemoId(phoneHttp)({ url, body })

  expect(phoneHttp).not.toHaveBeenCalled()
})

test("on a phone, a lookup of the developer's own ID is sent", async () => {
  const phoneHttp = jest.fn()

  await withholdDemoId(phoneHttp)({ url: DIRECTORY, body: '[{"serverID":"my-nas"}]' })

  expect(phoneHttp).toHaveBeenCalled()
})
