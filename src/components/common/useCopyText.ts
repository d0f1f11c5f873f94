import { useCore } from '@/context/useCore'

/** Copies text to the phone's clipboard, and then shows the confirmation or the failure. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const { services, toasts } = useCore()
  return (text, confirmation) => {
    services.pasteboard.write(text).then(() => toasts.show(confirmation), toasts.showError)
  }
}
