import { useCore } from '@/context/useCore'
import type { RelocationRequest } from '@/stores/files/createFiles'

/**
 * Starts a job that gives items new paths, and resolves once it is under way. It rejects if the job
 * could not begin, so that a form can stay open with what was typed.
 */
export function useRelocation(serverId: string): (request: RelocationRequest) => Promise<void> {
  const { files, toasts } = useCore()
  return (request) =>
    new Promise((resolve, reject) => {
      const job = files.relocate(serverId, request, () => {
        job.catch(toasts.showError)
        resolve()
      })
      job.then(() => resolve(), reject)
    })
}
