import Clipboard from '@react-native-clipboard/clipboard';
import type { Services } from '../index';
import { createBackgroundScheduler } from './createBackgroundScheduler';
import { createFileService } from './createFileService';
import { createKeychainSecretStore } from './createKeychainSecretStore';
import { createMmkvFile } from './createMmkvFile';
import { createNetworkStatus } from './createNetworkStatus';
import { createStoreBilling } from './createStoreBilling';
import NativeStoreBilling from './specs/NativeStoreBilling';
import NativeWidgetStore from './specs/NativeWidgetStore';
import { supabaseEndpoints } from './supabaseEndpoints';

export function createNativeServices(): Services {
  return {
    secretStore: createKeychainSecretStore(),
    keyValueFile: createMmkvFile(),
    networkStatus: createNetworkStatus(),
    billing: createStoreBilling(NativeStoreBilling),
    widgetStore: NativeWidgetStore,
    backgroundScheduler: createBackgroundScheduler(),
    files: createFileService(),
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: text => Clipboard.setString(text),
    },
    endpoints: supabaseEndpoints,
  };
}
