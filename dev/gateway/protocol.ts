// Both the gateway and the browser import this file, so it uses nothing from Node.
export const GATEWAY_PORT = 5890

/** Set when the request got no reply, which the browser's stand-ins turn into a rejection. */
export const FAILED_HEADER = 'x-gateway-failed'

/** Set when the address belongs to no demo server. */
export const OUTSIDE_HEADER = 'x-gateway-outside'
