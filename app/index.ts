import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { registerPlaybackService } from './src/device/player';
import { startApp } from './src/startApp';

const starting = startApp();

registerRootComponent(() => createElement(App, { starting }));
registerPlaybackService();
