const OPEN_FONT_LICENSE = { name: 'SIL Open Font License 1.1', url: 'https://openfontlicense.org' };
const MIT_LICENSE = { name: 'MIT License', url: 'https://opensource.org/license/mit' };
const APACHE_LICENSE = {
  name: 'Apache License 2.0',
  url: 'https://www.apache.org/licenses/LICENSE-2.0',
};

/** The fonts and icon sets in the bundle. Their names are the same in every language. */
export const LICENSED_ASSETS = [
  { name: 'Noto Serif Devanagari', author: 'The Noto Project Authors', license: OPEN_FONT_LICENSE },
  { name: 'Noto Sans Devanagari', author: 'The Noto Project Authors', license: OPEN_FONT_LICENSE },
  { name: 'Mukta', author: 'Girish Dalvi, Ek Type', license: OPEN_FONT_LICENSE },
  { name: 'Ionicons', author: 'Ionic', license: MIT_LICENSE },
  { name: 'Material Design Icons', author: 'Pictogrammers', license: APACHE_LICENSE },
];
