export const SKIP_SECONDS = 10

export const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2]

export const DELAY_STEP_SECONDS = 0.25
