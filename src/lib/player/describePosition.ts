const twoDigits = (value: number) => String(value).padStart(2, '0')

/** '0:42', '12:05', '1:02:03'. */
export function describePosition(position: number): string {
  const hours = Math.floor(position / 3600)
  const minutes = Math.floor(position / 60) % 60
  const seconds = twoDigits(Math.floor(position) % 60)
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}
