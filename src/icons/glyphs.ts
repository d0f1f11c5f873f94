import type { LucideIcon } from 'lucide-react-native'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import Captions from 'lucide-react-native/icons/captions'
import ChartPie from 'lucide-react-native/icons/chart-pie'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import Clock from 'lucide-react-native/icons/clock'
import Cloud from 'lucide-react-native/icons/cloud'
import Copy from 'lucide-react-native/icons/copy'
import Download from 'lucide-react-native/icons/download'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import FastForward from 'lucide-react-native/icons/fast-forward'
import File from 'lucide-react-native/icons/file'
import FileArchive from 'lucide-react-native/icons/file-archive'
import FileImage from 'lucide-react-native/icons/file-image'
import FileMusic from 'lucide-react-native/icons/file-music'
import FilePlay from 'lucide-react-native/icons/file-play'
import FileText from 'lucide-react-native/icons/file-text'
import FileType from 'lucide-react-native/icons/file-type'
import Folder from 'lucide-react-native/icons/folder'
import FolderDown from 'lucide-react-native/icons/folder-down'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import FolderPlus from 'lucide-react-native/icons/folder-plus'
import FolderTree from 'lucide-react-native/icons/folder-tree'
import Gauge from 'lucide-react-native/icons/gauge'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Images from 'lucide-react-native/icons/images'
import Info from 'lucide-react-native/icons/info'
import KeyRound from 'lucide-react-native/icons/key-round'
import Keyboard from 'lucide-react-native/icons/keyboard'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Link from 'lucide-react-native/icons/link'
import List from 'lucide-react-native/icons/list'
import ListChecks from 'lucide-react-native/icons/list-checks'
import ListMusic from 'lucide-react-native/icons/list-music'
import Lock from 'lucide-react-native/icons/lock'
import Minus from 'lucide-react-native/icons/minus'
import Music from 'lucide-react-native/icons/music'
import Package from 'lucide-react-native/icons/package'
import PackageOpen from 'lucide-react-native/icons/package-open'
import Pause from 'lucide-react-native/icons/pause'
import Pencil from 'lucide-react-native/icons/pencil'
import PictureInPicture2 from 'lucide-react-native/icons/picture-in-picture-2'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Rewind from 'lucide-react-native/icons/rewind'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Scissors from 'lucide-react-native/icons/scissors'
import Search from 'lucide-react-native/icons/search'
import Server from 'lucide-react-native/icons/server'
import Settings from 'lucide-react-native/icons/settings'
import Share from 'lucide-react-native/icons/share'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Shuffle from 'lucide-react-native/icons/shuffle'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Star from 'lucide-react-native/icons/star'
import StarOff from 'lucide-react-native/icons/star-off'
import Trash from 'lucide-react-native/icons/trash'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Undo2 from 'lucide-react-native/icons/undo-2'
import Upload from 'lucide-react-native/icons/upload'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import X from 'lucide-react-native/icons/x'

/** Each icon is imported by itself, because Metro would otherwise bundle the whole set. */
export const GLYPHS = {
  add: Plus,
  alert: CircleAlert,
  archive: FileArchive,
  arrowDown: ArrowDown,
  arrowUp: ArrowUp,
  audio: FileMusic,
  back: ChevronLeft,
  check: Check,
  chevronDown: ChevronDown,
  chevronRight: ChevronRight,
  clock: Clock,
  close: X,
  cloud: Cloud,
  compress: Package,
  copy: Copy,
  cut: Scissors,
  delete: Trash,
  disk: HardDrive,
  document: FileType,
  done: CircleCheck,
  download: Download,
  edit: Pencil,
  extract: PackageOpen,
  file: File,
  folder: Folder,
  folderOpen: FolderOpen,
  grid: LayoutGrid,
  hide: EyeOff,
  image: FileImage,
  info: Info,
  key: KeyRound,
  keyboard: Keyboard,
  link: Link,
  list: List,
  lock: Lock,
  more: EllipsisVertical,
  music: Music,
  newFolder: FolderPlus,
  next: SkipForward,
  offline: WifiOff,
  openIn: ExternalLink,
  paste: ClipboardPaste,
  pause: Pause,
  phone: Smartphone,
  photos: Images,
  pictureInPicture: PictureInPicture2,
  play: Play,
  previous: SkipBack,
  queue: ListMusic,
  restore: Undo2,
  retry: RotateCw,
  saveToFolder: FolderDown,
  search: Search,
  select: ListChecks,
  server: Server,
  settings: Settings,
  share: Share,
  shield: ShieldCheck,
  show: Eye,
  shuffle: Shuffle,
  skipAhead: FastForward,
  skipBack: Rewind,
  sort: ArrowUpDown,
  space: ChartPie,
  speed: Gauge,
  star: Star,
  starOff: StarOff,
  subtract: Minus,
  sync: RefreshCw,
  text: FileText,
  tidy: FolderTree,
  tracks: Captions,
  transfers: ArrowLeftRight,
  upload: Upload,
  video: FilePlay,
  warning: TriangleAlert,
} satisfies Record<string, LucideIcon>

export type GlyphName = keyof typeof GLYPHS
