export interface SharedLink {
  id: string
  url: string
  path: string
  isDir: boolean
  hasPassword: boolean
  /** As the NAS stored it, in the NAS's own time zone: '2030-01-31 23:59:59'. */
  expiry: string | null
  status: 'valid' | 'invalid' | 'expired' | 'broken'
}

export interface SharedLinkList {
  links: SharedLink[]
  unreadableCount: number
}

export interface LinkOptions {
  password?: string
  /** The last day on which the link works, as YYYY-MM-DD. */
  expiresOn?: string
}

export interface SharedLinkCalls {
  listSharedLinks: () => Promise<SharedLinkList>
  /** Resolves to the link as the NAS stored it. After `answerLost` a link may exist. */
  createSharedLink: (path: string, options?: LinkOptions) => Promise<SharedLink>
  revokeSharedLink: (id: string) => Promise<void>
}
