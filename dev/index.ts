import { registerRootComponent } from 'expo'

import DevApp from './DevApp'
import './preview/hiddenScreens.css'

registerRootComponent(DevApp)
