import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { bundledCatalogue } from './src/data/catalogue';
import { watchDeviceConnection } from './src/services/connection.service';
import { createUsdaSource } from './src/services/usda.service';
import { openDeviceDatabase } from './src/storage/deviceDatabase';
import type { AppParts } from './src/types/app.type';

const parts: AppParts = {
  openDatabase: openDeviceDatabase,
  nutritionSource: createUsdaSource(
    // metro.config.js fails the build if this variable is not set.
    process.env.EXPO_PUBLIC_FDC_API_KEY!,
    process.env.EXPO_PUBLIC_FDC_API_URL,
  ),
  connection: watchDeviceConnection(),
  clock: () => new Date(),
  catalogue: bundledCatalogue,
};

registerRootComponent(() => createElement(App, parts));
