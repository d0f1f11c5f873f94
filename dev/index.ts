import { registerRootComponent } from 'expo'

import DevApp from './DevApp'
import './preview/likeAPhone.css'

registerRootComponent(DevApp)
