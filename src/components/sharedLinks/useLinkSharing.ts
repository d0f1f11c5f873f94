import { useCore } from '@/context/useCore'
import type { SharedLink } from '@/types/sharedLinks'

interface LinkHandover {
  /** Resolves to whether it worked. A failure has been shown by then. */
  copy: (link: SharedLink) => Promise<boolean>
  share: (link: SharedLink) => void
}

/** The two ways to pass a link on. */
export function useLinkSharing(): LinkHandover {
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
