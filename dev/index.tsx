import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { bundledCatalogue } from '../src/data/catalogue';
import { openDeviceDatabase } from '../src/storage/deviceDatabase';
import type { AppParts } from '../src/types/app.type';
import { BrowserPreview } from './browser/BrowserPreview';

const parts: AppParts = {
  openDatabase: openDeviceDatabase,
  clock: () => new Date(),
  catalogue: bundledCatalogue,
};

const Root = Platform.OS === 'web' ? BrowserPreview : App;
registerRootComponent(() => <Root {...parts} />);
