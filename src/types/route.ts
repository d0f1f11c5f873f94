/** One way to reach a NAS. It is good for a single request: ask the router again for the next. */
export interface Route {
  /** Without a trailing slash. For a pinned certificate it is the loopback tunnel's URL. */
  baseUrl: string
  headers: Record<string, string>
  /** `name=value` pairs that go in the Cookie header, beside the session's. */
  cookies: string[]
  tunnelled: boolean
}

/** Chooses among the addresses of one server. Every method rejects with a `NasError`. */
export interface Router {
  route: () => Promise<Route>
  /** As `route`, but an address that was chosen earlier proves itself again. Used for a login. */
  provenRoute: () => Promise<Route>
  /**
   * A request on `failed` got no DSM reply. Resolves when another try is worthwhile, and
   * otherwise rejects with the best explanation, which may be `error` itself.
   */
  recover: (failed: Route, error: Error) => Promise<void>
}
