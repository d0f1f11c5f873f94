import { isBoolean, isString } from 'es-toolkit'

import { DsmError } from './replies'

/** A value of another type, or a missing one with no fallback, refuses the call. */
export interface Params {
  has: (name: string) => boolean
  text: (name: string, fallback?: string) => string
  number: (name: string, fallback?: number) => number
  boolean: (name: string, fallback?: boolean) => boolean
  /** A JSON array of strings, or one string. A comma separates nothing. */
  list: (name: string, fallback?: string[]) => string[]
  /** The first choice is the default. */
  oneOf: <Choice extends string>(name: string, choices: readonly Choice[]) => Choice
}

/** DSM's rule for APIs in JSON format, by which a bare `2024` is a number and not a name. */
export function parseJsonOrText(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return text
  }
}

export function createParams(values: Record<string, unknown>, badParameterCode: number): Params {
  function checked<Value>(value: unknown, isValid: (value: unknown) => boolean): Value {
    if (!isValid(value)) throw new DsmError(badParameterCode)
    return value as Value
  }

  // APIs in bare format hold numbers and booleans as text.
  function scalar(name: string): unknown {
    const value = values[name]
    return isString(value) ? parseJsonOrText(value) : value
  }

  return {
    has: (name) => values[name] !== undefined && values[name] !== null,
    text: (name, fallback) => checked(values[name] ?? fallback, isString),
    number: (name, fallback) => checked(scalar(name) ?? fallback, Number.isFinite),
    boolean: (name, fallback) => checked(scalar(name) ?? fallback, isBoolean),
    list: (name, fallback) =>
      [values[name] ?? fallback].flat().map((item) => checked(item, isString)),
    oneOf: (name, choices) =>
      checked(values[name] ?? choices[0], (value) => choices.some((choice) => choice === value)),
  }
}
