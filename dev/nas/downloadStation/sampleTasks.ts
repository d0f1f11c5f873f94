import type { SampleSet } from '../types'
import { writeTaskFiles } from './progress'
import { HEALTHY_SWARM, STALLED_TORRENT } from './sampleSwarms'
import type { Station, Task } from './station'

const KIBIBYTE = 1024
const MEBIBYTE = 2 ** 20
const HOUR_MS = 3_600_000

interface Sample extends Partial<Task> {
  title: string
  sizeMib: number
  percent: number
  speedKib?: number
  startsInHours?: number
}

// Oldest first. The speeds are low enough for something to be moving all day.
const SAMPLES: Record<SampleSet, Sample[]> = {
  home: [
    { title: 'alpine-standard-3.22.1-x86_64.iso', sizeMib: 268, percent: 100, status: 'finished' },
    {
      title: 'Elephants Dream (2006) source files.tar',
      sizeMib: 815,
      percent: 100,
      status: 'finished',
    },
    {
      title: 'archlinux-2026.12.01-x86_64.iso',
      sizeMib: 1412,
      percent: 100,
      status: 'seeding',
      type: 'bt',
      speedKib: 2900,
    },
    {
      title: 'openSUSE-Leap-15.4-DVD-x86_64.iso',
      sizeMib: 3900,
      percent: 0,
      status: 'error',
      errorDetail: 'broken_link',
      uri: 'https://dead.example/openSUSE-Leap-15.4-DVD-x86_64.iso',
      speedKib: 900,
    },
    {
      title: 'Fedora-Workstation-Live-43-x86_64.iso',
      sizeMib: 2615,
      percent: 37,
      status: 'paused',
      speedKib: 3400,
    },
    {
      title: 'Cosmos Laundromat (2015) 2K surround.mkv',
      sizeMib: 21_400,
      percent: 0,
      status: 'waiting',
      type: 'bt',
      uri: 'magnet:?xt=urn:btih:c05305c05305c05305c05305c05305c05305c053',
      speedKib: 700,
      startsInHours: 6,
    },
    {
      title: 'Sintel (2010) production files',
      sizeMib: 9216,
      percent: 71,
      type: 'bt',
      uri: 'magnet:?xt=urn:btih:51a7e151a7e151a7e151a7e151a7e151a7e151a7&dn=Sintel',
      ...STALLED_TORRENT,
    },
    { title: 'wikipedia_en_all_maxi_2026-10.zim', sizeMib: 113_900, percent: 18, speedKib: 1150 },
    {
      title: 'Tears of Steel (2012) 4K open movie, with subtitles in 日本語 and Ελληνικά.mkv',
      sizeMib: 46_700,
      percent: 42,
      type: 'bt',
      speedKib: 2300,
    },
    {
      title: 'debian-13.2.0-amd64-DVD-1.iso',
      sizeMib: 3790,
      percent: 64,
      type: 'bt',
      speedKib: 640,
    },
  ],
  office: [
    {
      title: 'LibreOffice_25.8.3_Linux_x86-64_deb.tar.gz',
      sizeMib: 207,
      percent: 100,
      status: 'finished',
    },
    {
      title: 'ubuntu-24.04.3-live-server-amd64.iso',
      sizeMib: 3150,
      percent: 81,
      status: 'paused',
      speedKib: 5200,
    },
    { title: 'europe-latest.osm.pbf', sizeMib: 31_800, percent: 9, speedKib: 780 },
  ],
}

export function addSampleTasks({ nas, add }: Station, sampleSet: SampleSet): void {
  const nowMs = nas.clock.now()
  const samples = SAMPLES[sampleSet]
  samples.forEach(({ sizeMib, percent, speedKib = 0, startsInHours = 0, ...details }, index) => {
    const task = add({
      size: sizeMib * MEBIBYTE,
      downloaded: Math.ceil((sizeMib * MEBIBYTE * percent) / 100),
      bytesPerSecond: speedKib * KIBIBYTE,
      createdMs: nowMs - (samples.length - index) * HOUR_MS,
      reachedMs: nowMs + startsInHours * HOUR_MS,
      ...(details.type === 'bt' && {
        ...HEALTHY_SWARM,
        uploaded: Math.round((sizeMib * MEBIBYTE * percent) / 260),
      }),
      ...details,
    })
    if (percent === 100) writeTaskFiles(nas, task)
  })
}
