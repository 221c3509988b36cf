import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { bundledCatalogue } from './src/data/catalogue';
import { openDeviceDatabase } from './src/storage/deviceDatabase';
import type { AppParts } from './src/types/app.type';

const parts: AppParts = {
  openDatabase: openDeviceDatabase,
  clock: () => new Date(),
  catalogue: bundledCatalogue,
};

registerRootComponent(() => createElement(App, parts));
