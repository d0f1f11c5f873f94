import { waitFor } from '@testing-library/react-native'

import { tap } from '../../support/gestures'
import { renderApp } from '../../support/renderApp'

test("the system's own views follow the chosen appearance", async () => {
  const phone = renderApp()
  await tap('Open Settings')

  await tap('Dark', 'radio')

  await waitFor(() => expect(phone.state.appearance).toBe('dark'))
})
