import { createVlcPlayer } from '@/stores/player/vlcPlayer'

import { afterTest } from './cleanup'
import { createVlcView } from './doubles/vlcView'
import { eventually } from './eventually'
import { filmEntry, openFilm } from './player'

/** Does what the Player screen does with VLC: each new key replaces the view. */
export function openFilmInVlc(app: Parameters<typeof openFilm>[0]) {
  const { clock, http } = app.core.services
  const player = createVlcPlayer(clock)
  const film = {
    ...openFilm(app, filmEntry(), player),
    view: null,
    props: player.view.getState,
    playsAt: (second: number) =>
      eventually(() => expect(film.view).toMatchObject({ playing: true, second })),
  }
  player.view.subscribe(({ key }, before) => {
    if (key === before.key) return
    film.view?.unmount()
    film.view = createVlcView(film.props, http)
    film.props().ref(film.view)
  })
  afterTest(() => film.view?.unmount())
  return film
}
