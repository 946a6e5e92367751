import { getDefaultConfig } from 'expo/metro-config.js';
import { dirname } from 'node:path';

export default { ...getDefaultConfig(import.meta.dirname), watchFolders: [dirname(import.meta.dirname)] };
