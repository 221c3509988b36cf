import { useFonts } from 'expo-font';
import { useState } from 'react';
import { App } from '../../App';
import { StateMessage } from '../../src/components/StateMessage';
import { typefaces } from '../../src/constants/typography';
import type { AppParts } from '../../src/types/app.type';
import { enlargeCatalogue } from './enlargeCatalogue';
import { enlargeText } from './enlargeText';
import { installProbes } from './probes';
import { useOnlyTab } from './useOnlyTab';

// A phone has these built in.
const FONTS = {
  [typefaces.regular]: require('../../assets/fonts/Literata-Regular.ttf'),
  [typefaces.semibold]: require('../../assets/fonts/Literata-SemiBold.ttf'),
  [typefaces.bold]: require('../../assets/fonts/Literata-Bold.ttf'),
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

/** Applies `?scale=10` (ten times the foods) and `?text=2` (text at 200%). */
function forThisAddress(parts: AppParts): AppParts {
  const option = (name: string) =>
    Number(new URLSearchParams(location.search).get(name)) || 1;
  if (option('text') !== 1) enlargeText(option('text'));
  const catalogue =
    option('scale') > 1
      ? enlargeCatalogue(parts.catalogue, option('scale'))
      : parts.catalogue;
  return {
    ...parts,
    textScale: option('text'),
    catalogue,
    async openDatabase() {
      const connection = await parts.openDatabase();
      installProbes(connection, catalogue);
      return connection;
    },
  };
}

export function BrowserPreview(given: AppParts) {
  const [parts] = useState(() => forThisAddress(given));
  const [fontsLoaded] = useFonts(FONTS);
  const tab = useOnlyTab();

  if (!fontsLoaded || tab === 'asking') return null;
  if (tab === 'waiting') {
    return (
      <StateMessage
        icon="browsers-outline"
        title="Proteinary is open in another tab"
        detail="A browser lets one tab use the database. Close the other, and this one starts by itself."
      />
    );
  }
  return <App {...parts} />;
}
