import { connectOwner } from '../support/connectOwner'

test.each([
  'http://portal.hotel.example/login?next=1',
  '/login',
  'http://127.0.0.1@hotel.example/',
])("a sign-in page at %s is not offered as the server's address", async (location) => {
  const { nas, client } = await connectOwner()
  nas.inject({}, { kind: 'redirect', location })

  await expect(client.list('/docs')).rejects.toThrow(/^The request was redirected to another page/)
})
