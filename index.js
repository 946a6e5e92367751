import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { createPlatform } from './src/platform/createPlatform.js';
import { readSettings } from './src/platform/settings.js';

const platform = createPlatform(readSettings());

registerRootComponent(() => <App platform={platform} />);
