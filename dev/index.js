import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App.js';

// Each side imports modules that the other cannot load.
const { createDevPlatform } =
  Platform.OS === 'web' ? require('./platform/browserPlatform.js') : require('./platform/phonePlatform.js');

const platform = createDevPlatform();

registerRootComponent(() => <App platform={platform} />);
