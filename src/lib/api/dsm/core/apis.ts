/** Every DSM API that the app uses, with the highest version that it understands. */
export const API_VERSIONS = {
  'SYNO.API.Auth': 7,

  'SYNO.FileStation.BackgroundTask': 3,
  'SYNO.FileStation.Compress': 3,
  'SYNO.FileStation.CopyMove': 3,
  'SYNO.FileStation.CreateFolder': 2,
  'SYNO.FileStation.Delete': 2,
  'SYNO.FileStation.DirSize': 2,
  'SYNO.FileStation.Download': 2,
  'SYNO.FileStation.Extract': 2,
  'SYNO.FileStation.Favorite': 2,
  'SYNO.FileStation.Info': 2,
  'SYNO.FileStation.List': 2,
  'SYNO.FileStation.MD5': 2,
  'SYNO.FileStation.Rename': 2,
  'SYNO.FileStation.Search': 2,
  'SYNO.FileStation.Sharing': 3,
  'SYNO.FileStation.Thumb': 2,
  'SYNO.FileStation.Upload': 2,

  'SYNO.DownloadStation.Info': 2,
  'SYNO.DownloadStation.Task': 3,
  'SYNO.DownloadStation2.Task': 2,
  'SYNO.DownloadStation2.Task.BT.File': 2,
  'SYNO.DownloadStation2.Task.List': 2,
  'SYNO.DownloadStation2.Task.List.Polling': 2,

  // Version 2 is advertised, but has no methods.
  'SYNO.Backup.Task': 1,
  'SYNO.CloudStation.Server': 1,
  'SYNO.CloudStation.Server.Connection': 1,
  'SYNO.CloudSync': 1,
  'SYNO.SynologyDrive': 1,
  'SYNO.SynologyDrive.Connection': 2,
  'SYNO.SynologyDrive.Info': 2,

  'SYNO.Core.Package': 2,
  'SYNO.Core.System.Utilization': 1,
  'SYNO.DSM.Info': 2,
  'SYNO.Storage.CGI.Storage': 1,
} satisfies Record<string, number>

export type ApiName = keyof typeof API_VERSIONS
