import { readEpisodeName } from '@/lib/files/episodeNames'

test.each([
  'Low.Tide.S02E05.1080p.WEB.H264-GROUP.mkv',
  'low_tide_s02e05.mkv',
  'Low Tide - S02 E05 - 100 Boats.mkv',
  'Low Tide - 2x05 - Fog.avi',
  'Low Tide - 2x5 - Fog.avi',
  'Low Tide [2×05].mkv',
  'Low Tide Season 2 Episode 5.mp4',
  'Low.Tide.S02E05-720p.mkv',
  'Low.Tide.S02E05.x264.mkv',
  'Low Tide S02E05 1920x800.mkv',
  'Low.Tide.S02E05.5.1.mkv',
  '[Group] Low Tide - S02E05v2 [1080p].mkv',
  'www.example.org - Low Tide S02E05.mkv',
  'www.files.example.org - Low Tide S02E05.mkv',
  'Low Tide S-02 E-05.mkv',
  'low_tide_s.2_ep.05.mkv',
  'Low Tide — S2, Episode 5.mkv',
  'Low.Tide.Staffel.2.Folge.5.German.mkv',
  'Low Tide Saison 2 Épisode 5.mkv',
  'Low Tide - Series 2 - Ep. 5.mkv',
  'Low Tide. Сезон 2. Серия 05.mkv',
  'Low Tide 第2季第05集.mkv',
  'Low Tide T02E05.mkv',
  'Low.TideS02E05.mkv',
  'low.tides02e05.mkv',
  'Low.Tide2x05.avi',
  'Low.Tide.2019.02.25.S02E05.mkv',
  'Low Tide - Season 2 - S02E05.mkv',
  'Low Tide 2nd Season S02E05.mkv',
  '[0x317] Low Tide - S02E05.mkv',
  'Low.Tide.S02\u041505.mkv',
  '[Group] Low Tide S2 - 05 [1080p].mkv',
])('%s is the fifth episode of the second season', (name) => {
  expect(readEpisodeName(name)).toEqual({
    series: 'Low Tide',
    season: 2,
    episode: 5,
    lastEpisode: 5,
  })
})

test.each([
  'S01E01E02',
  'S01E01-E02',
  'S01E01-02',
  'S01E01.S01E02',
  'S01E01.and.S01E02',
  '1x01x02',
  'S01E01 & 02',
  'S01E01–02',
  'S01E01,E02',
  'Season 1 Episode 1 and 2',
  'Season 1 Episodes 1-2',
])('the double episode %s keeps both numbers', (marker) => {
  expect(readEpisodeName(`Low.Tide.${marker}.mkv`)).toMatchObject({ episode: 1, lastEpisode: 2 })
})

test.each([
  ['Harbour.Cam.S01E01.mkv', 'Harbour Cam'],
  ['Dr. Fog - S01E01.mkv', 'Dr. Fog'],
  ['Low Tide (2019) - S01E01.mkv', 'Low Tide (2019)'],
  ['Low Tide 2nd Season S01E01.mkv', 'Low Tide 2nd Season'],
  ['Pier.39.S01E01.mkv', 'Pier 39'],
  ['引き潮 S01E01.mkv', '引き潮'],
  ['S01E01.mkv', ''],
])('the series of %s is "%s"', (name, series) => {
  expect(readEpisodeName(name)?.series).toBe(series)
})

test.each([
  'Harbour.2019.1080p.BluRay.DD5.1x264.mkv',
  'Harbour 2 (2021) 1920x1080.mp4',
  'Harbour 1920x80.mkv',
  'Harbour.Part.2.mkv',
  'Harbour Season 2 (2008).mkv',
  'Harbour Episode 4 (1977).mkv',
  'Room 237.mkv',
  '12x12.2018.mkv',
  'Iceland by 4x4.mp4',
])('the film %s is no episode', (name) => {
  expect(readEpisodeName(name)).toBeNull()
})

test.each([
  '105',
  'S01',
  'S01E05a',
  'S01E05.5',
  'S01E05E09',
  'S01E05-03',
  'S01E10-S02E01',
  '1x01_02',
  '1x9-1x10',
  'S01E01 - 02',
  'S01E03-10.000.Boats',
  'S01E01-5.1',
  'S2 - 10 Best Scenes',
])('the numbers in Low.Tide.%s are too doubtful to read', (marker) => {
  expect(readEpisodeName(`Low.Tide.${marker}.mkv`)).toBeNull()
})
