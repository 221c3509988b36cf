import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { bundledCatalogue } from '../src/data/catalogue';
import { watchDeviceConnection } from '../src/services/connection.service';
import { createUsdaSource } from '../src/services/usda.service';
import { openDeviceDatabase } from '../src/storage/deviceDatabase';
import type { AppParts } from '../src/types/app.type';
import { BrowserPreview } from './browser/BrowserPreview';
import { browserConnection } from './nutrition/browserConnection';
import { standInSource } from './nutrition/standInSource';
import { addSwitches } from './nutrition/switches';
import { connectSwitchPanel } from './nutrition/switchPanel';

const isBrowser = Platform.OS === 'web';

// `expo export` removes the __DEV__ branch, so the exported preview cannot contain a key.
const apiKey = __DEV__ ? process.env.EXPO_PUBLIC_FDC_API_KEY?.trim() : '';

const { nutritionSource, connection, setMode } = addSwitches(
  apiKey
    ? createUsdaSource(apiKey, process.env.EXPO_PUBLIC_FDC_API_URL)
    : standInSource,
  isBrowser ? browserConnection : watchDeviceConnection(),
);
if (isBrowser)
  connectSwitchPanel(
    apiKey ? 'USDA, with your key' : 'Local stand-in',
    setMode,
  );

const parts: AppParts = {
  openDatabase: openDeviceDatabase,
  nutritionSource,
  connection,
  clock: () => new Date(),
  catalogue: bundledCatalogue,
};

const Root = isBrowser ? BrowserPreview : App;
registerRootComponent(() => <Root {...parts} />);
