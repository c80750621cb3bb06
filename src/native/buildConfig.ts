import Config from 'react-native-config';
import { version } from '../../package.json';
import type { BuildConfig } from '../types/device.types';

export function readBuildConfig(): BuildConfig {
  // An unedited copy of .env.example yields an empty string.
  return { appVersion: version, publisherApiKey: Config.MLIT_API_KEY?.trim() || null };
}
