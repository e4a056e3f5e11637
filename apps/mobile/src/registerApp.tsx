import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { type ComponentType, Fragment, type ReactNode } from 'react'
import { type Services, ServicesContext } from './services/Services'

const routeContext = require.context('./app')

/** Starts the app on `services`. The dev entry passes a `Wrapper` that adds its developer panel. */
export function registerApp(services: Services, Wrapper: ComponentType<{ children: ReactNode }> = Fragment): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <Wrapper>
          <ExpoRoot context={routeContext} />
        </Wrapper>
      </ServicesContext>
    )
  }
  registerRootComponent(App)
}
