import { backgroundTaskApi } from './apis/backgroundTask'
import { compressApi } from './apis/compress'
import { copyMoveApi } from './apis/copyMove'
import { createFolderApi } from './apis/createFolder'
import { deleteApi } from './apis/delete'
import { dirSizeApi } from './apis/dirSize'
import { downloadApi } from './apis/download'
import { extractApi } from './apis/extract'
import { infoApi } from './apis/info'
import { listApi } from './apis/list'
import { md5Api } from './apis/md5'
import { renameApi } from './apis/rename'
import { thumbApi } from './apis/thumb'
import { uploadApi } from './apis/upload'

export const FILE_STATION_APIS = [
  backgroundTaskApi,
  compressApi,
  copyMoveApi,
  createFolderApi,
  deleteApi,
  dirSizeApi,
  downloadApi,
  extractApi,
  infoApi,
  listApi,
  md5Api,
  renameApi,
  thumbApi,
  uploadApi,
]
