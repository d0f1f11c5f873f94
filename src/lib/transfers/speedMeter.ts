const WINDOW_MS = 5000
const SHORTEST_SPAN_MS = 300

/** Takes each progress report, and gives the bytes per second over the last few seconds. */
export function createSpeedMeter(now: () => number): (bytesDone: number) => number {
  let samples: { time: number; bytesDone: number }[] = []
  return (bytesDone) => {
    const time = now()
    // A transfer that starts again reports fewer bytes than before.
    samples = samples.filter((old) => time - old.time <= WINDOW_MS && old.bytesDone <= bytesDone)
    samples.push({ time, bytesDone })

    const spanMs = time - samples[0].time
    return spanMs < SHORTEST_SPAN_MS ? 0 : ((bytesDone - samples[0].bytesDone) * 1000) / spanMs
  }
}
