import { useCore } from '@/context/useCore'
import type { SharedLink } from '@/types/sharedLinks'

interface LinkSharing {
  /** Resolves to whether it worked. A failure has been shown by then. */
  copy: (link: SharedLink) => Promise<boolean>
  share: (link: SharedLink) => void
}

/** Copies a link, or opens the system's share sheet with it. */
export function useLinkSharing(): LinkSharing {
  const { services, toasts } = useCore()
  return {
    async copy({ url }) {
      try {
        await services.pasteboard.write(url)
        return true
      } catch (error) {
        toasts.showError(error)
        return false
      }
    },
    share: ({ url }) => services.shareText(url).catch(toasts.showError),
  }
}
