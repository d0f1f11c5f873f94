import { useCore } from '@/context/useCore'
import type { SharedLink } from '@/types/finding'

interface LinkHandover {
  copy: (link: SharedLink) => void
  share: (link: SharedLink) => void
}

/** The two ways to pass a link on. */
export function useLinkHandover(): LinkHandover {
  const { services, toasts } = useCore()
  return {
    copy: ({ url }) =>
      services.pasteboard.write(url).then(() => toasts.show('Link copied'), toasts.showError),
    share: ({ url }) => services.shareText(url).catch(toasts.showError),
  }
}
