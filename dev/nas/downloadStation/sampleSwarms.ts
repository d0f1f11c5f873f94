import type { Task } from './station'

const MEBIBYTE = 2 ** 20

export const HEALTHY_SWARM: Partial<Task> = {
  trackers: [
    { url: 'udp://tracker.example:6969/announce', status: 'Success', seeds: 214, peers: 38 },
    { url: 'https://open.example/announce', status: 'Success', seeds: 96, peers: 12 },
  ],
  peers: [
    { address: '198.51.100.7:51413', agent: 'Transmission 4.0.6', progress: 1 },
    { address: '203.0.113.90:6881', agent: 'qBittorrent 5.1.2', progress: 1 },
    { address: '192.0.2.144:16881', agent: 'Deluge 2.2.0', progress: 0.37 },
  ],
}

/** Nobody who is connected has the rest of it. */
export const STALLED_TORRENT: Partial<Task> = {
  files: [
    { name: 'Sintel.2010.4K.mkv', size: 4300 * MEBIBYTE, priority: 'high' },
    { name: 'Extras/The making of Sintel.mkv', size: 1850 * MEBIBYTE },
    { name: 'Extras/Concept art.zip', size: 640 * MEBIBYTE, priority: 'low' },
    { name: 'Production/Scenes and characters.tar', size: 2425 * MEBIBYTE },
    { name: 'Production/Render cache.tar', size: 5120 * MEBIBYTE, isSkipped: true },
    { name: 'Subtitles.zip', size: MEBIBYTE },
  ],
  trackers: [
    { url: 'udp://tracker.example:6969/announce', status: 'Success', seeds: 0, peers: 3 },
    {
      url: 'https://members.example/0f3a9c51e7b24d68/announce',
      status: 'Success',
      seeds: 0,
      peers: 1,
    },
    {
      url: 'http://closed.example/announce',
      status: 'Could not connect to tracker',
      seeds: -1,
      peers: -1,
    },
  ],
  peers: [
    { address: '198.51.100.23:51413', agent: 'Transmission 4.0.6', progress: 0.71 },
    { address: '203.0.113.8:6881', agent: 'qBittorrent 5.1.2', progress: 0.71 },
    { address: '[2001:db8::41]:6881', agent: 'libtorrent 2.0.11', progress: 0.24 },
  ],
}
