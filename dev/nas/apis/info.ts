import { fileStationApi } from '../endpoints'

export const infoApi = fileStationApi('Info', 2, {
  get: ({ nas, account }) => ({
    hostname: nas.hostname,
    is_manager: account.isAdmin ?? false,
    support_sharing: true,
    support_virtual_protocol: nas.profile === '7.2' ? ['cifs', 'nfs', 'iso'] : 'cifs,nfs,iso',
    system_codepage: 'enu',
    uid: account.uid,
  }),
})
