import { connectOwner } from '../support/connectOwner'
import { PROFILES } from '../support/nas'

describe.each(PROFILES)('favourites on DSM %s', (profile) => {
  async function withFavourite(path = '/docs/2024') {
    const { nas, client } = await connectOwner({ profile })
    nas.files.makeFolder(path)
    await client.addFavourite(path)
    return { nas, client }
  }

  test('a favourite is listed under the name of its folder', async () => {
    const { client } = await withFavourite()

    expect((await client.listFavourites()).favourites).toEqual([
      { path: '/docs/2024', name: '2024', isBroken: false },
    ])
  })

  test('a taken name gets a number', async () => {
    const { nas, client } = await withFavourite()
    nas.files.makeFolder('/photo/2024')

    expect(await client.addFavourite('/photo/2024')).toMatchObject({ name: '2024 (2)' })
  })

  test('adding a folder twice leaves one favourite', async () => {
    const { client } = await withFavourite()

    await client.addFavourite('/docs/2024')

    expect((await client.listFavourites()).favourites).toHaveLength(1)
  })

  test('a favourite whose folder is gone is broken', async () => {
    const { nas, client } = await withFavourite()

    nas.files.remove('/docs/2024')

    expect((await client.listFavourites()).favourites).toMatchObject([{ isBroken: true }])
  })

  test('a removed favourite is no longer listed', async () => {
    const { client } = await withFavourite('/docs/a,b')

    await client.removeFavourite('/docs/a,b')

    expect((await client.listFavourites()).favourites).toEqual([])
  })
})
