import { type FakeNas, startFakeNas } from '../../../dev/fakeNas'
import type { Task } from '../../../dev/nas/downloadStation/station'
import type { Job } from '../../../dev/nas/jobs'
import type { Profile } from '../../../dev/nas/types'
import { saveServer } from '../../support/saveServer'
import { PASSWORD_MARK } from '../../support/secrets'
import type { TestPhone } from '../../support/testPhone'

export interface Server {
  id: string
  name: string
  nas: FakeNas
  /** Every job and task that it has ever had. */
  history: { jobs: Set<Job>; tasks: Set<Task> }
}

/** Starts a NAS and saves it on the phone. */
export async function addServer(phone: TestPhone, name: string, profile: Profile): Promise<Server> {
  const { now } = phone.services.clock
  const nas = await startFakeNas({ profile, now, logsRequests: false })
  const history = { jobs: new Set<Job>(), tasks: new Set<Task>() }
  nas.clock.onTick(() => {
    nas.jobs.byId.forEach((job) => history.jobs.add(job))
    nas.downloadStation.tasks().forEach((task) => history.tasks.add(task))
  })
  // A task that finished would write a file, which the checks would blame on the app.
  nas.downloadStation.switches.stallsNewTasks = true

  const password = `${PASSWORD_MARK} of ${name}`
  nas.setPassword('owner', password)
  return { id: await saveServer(phone, nas, { name, password }), name, nas, history }
}

export function passwordOf({ nas }: Server): string {
  return nas.accounts.get('owner')!.password
}
