import { readMedia, readPhotos } from './sampleMedia'
import { addSeries } from './sampleSeries'
import { addUntidyFolder } from './untidyFolder'
import { virtualContent } from '../nas/files/content'
import type { FileTree } from '../nas/files/fileTree'

const MIB = 1024 ** 2

const ALBUMS = ['Lakes and mountains', 'Summer at the coast', 'Wallpapers']

const DOCUMENTS = [
  '/docs/House/Floor plan.pdf',
  '/docs/House/Home insurance.pdf',
  '/docs/Manuals/Dishwasher.pdf',
  '/docs/Manuals/Heat pump, installation and maintenance guide (second edition).pdf',
  '/docs/Taxes/Tax return 2024.pdf',
  '/docs/Taxes/Tax return 2025.pdf',
  '/docs/Train tickets.pdf',
  '/archive/2019/Rental contract.pdf',
  '/home/#recycle/Drafts/Old letter.pdf',
]

const TEXTS = {
  '/docs/Budget.csv': 'Month,Rent,Food,Travel\nJanuary,950,420,80\nFebruary,950,390,210\n',
  '/docs/Packing list.md': '# Packing list\n\n- Tent\n- Stove and gas\n- Map\n- Rain jacket\n',
  '/home/Wiki/.env': '# Read by compose.yml\nTZ=Europe/Berlin\nPORT=8080\n',
  '/home/Wiki/compose.yml': 'services:\n  wiki:\n    build: .\n    ports:\n      - "${PORT}:80"\n',
  '/home/Wiki/Dockerfile': 'FROM nginx:alpine\nCOPY pages /usr/share/nginx/html\n',
  '/archive/2019/Postcard.txt': Buffer.from('Grüße aus Köln!\r\nÀ bientôt\r\n', 'latin1'),
  '/home/Notes/Bread.txt': '500 g flour\n350 g water\n100 g starter\n10 g salt\n',
  '/home/#recycle/Notes/Shopping.txt': 'Coffee\nApples\nBatteries\n',
}

const MUSIC = {
  '01 First light.mp3': 'first-light.mp3',
  '02 Still water.mp3': 'still-water.mp3',
  '03 Last ferry.mp3': 'last-ferry.mp3',
  'cover.jpg': 'cover.jpg',
}

export function addHomeFiles(files: FileTree): void {
  addPhotos(files)
  addVideos(files)
  addSeries(files)
  addUntidyFolder(files)
  DOCUMENTS.forEach((path) => files.write(path, readMedia('document.pdf')))
  Object.entries(TEXTS).forEach(([path, text]) => files.write(path, text))
  for (const [name, media] of Object.entries(MUSIC)) {
    files.write(`/music/Evening by the lake/${name}`, readMedia(`album/${media}`))
  }
  files.write('/archive/Backups/Laptop.img', virtualContent(5200 * MIB))
}

function addPhotos(files: FileTree): void {
  const photos = readPhotos()
  ALBUMS.forEach((album, albumIndex) => {
    photos.slice(albumIndex * 4).forEach(({ content, thumbnail }, index) => {
      const name = `IMG_${2040 + albumIndex * 100 + index}.jpg`
      files.write(`/photo/${album}/${name}`, content, { thumbnail })
    })
  })
}

function addVideos(files: FileTree): void {
  const video = readMedia('alpine-lake.mp4')
  const thumbnail = readMedia('thumbnails/alpine-lake.jpg')
  files.write('/photo/Lakes and mountains/MOV_2056.mp4', video, { thumbnail })
  files.write('/video/Alpine lake.mp4', video)
  files.write('/video/Northern lights.mkv', readMedia('northern-lights.mkv'))
}
