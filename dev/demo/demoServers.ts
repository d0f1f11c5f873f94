/** Plain data, with nothing from Node, so that the dev entry can import it on a phone. */
export interface DemoServer {
  name: 'Home' | 'Office'
  port: number
  username: string
  password: string
}

export const DEMO_SERVERS: DemoServer[] = [
  { name: 'Home', port: 5800, username: 'owner', password: 'home-demo' },
  { name: 'Office', port: 5810, username: 'owner', password: 'office-demo' },
]
