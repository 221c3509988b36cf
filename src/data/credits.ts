import type { Credit } from '../types/credit.type';
import { ioniconsLicence } from './licences/ionicons';
import { literataLicence } from './licences/literata';
import { notoEmojiLicence } from './licences/notoEmoji';

export const credits: Credit[] = [
  {
    work: 'Literata',
    detail: 'Typeface by the Literata Project Authors',
    licenceName: 'SIL Open Font License 1.1',
    licenceText: literataLicence,
  },
  {
    work: 'Noto emoji',
    detail: 'Food pictures by Google',
    licenceName: 'Apache License 2.0',
    licenceText: notoEmojiLicence,
  },
  {
    work: 'Ionicons',
    detail: 'Icons by Ionic',
    licenceName: 'MIT License',
    licenceText: ioniconsLicence,
  },
];
