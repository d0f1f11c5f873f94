import type { Address } from '@/types/server'

/** Where the Office server can also be reached, behind a self-signed certificate. */
export const SELF_SIGNED_ADDRESS: Address = { host: 'office.example', port: 5001 }
