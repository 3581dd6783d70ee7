import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { registerPlaybackService } from './src/device/player';

registerRootComponent(App);
registerPlaybackService();
