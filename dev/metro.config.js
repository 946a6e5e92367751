import { getDefaultConfig } from 'expo/metro-config.js';
import { dirname } from 'node:path';

const config = getDefaultConfig(import.meta.dirname);

config.watchFolders = [dirname(import.meta.dirname)];
// Each file that the browser tests write would otherwise start a refresh of the preview.
config.resolver.blockList.push(/[\\/](screenshots|test-results)[\\/]/);

export default config;
