// Cuts the 1.3 MB Material Design Icons font down to the code points in weather-glyphs.json.
// npm runs this after each install. After adding a glyph, run: npm run postinstall
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const glyphs = JSON.parse(await readFile('src/features/weather/weather-glyphs.json', 'utf8'));
const font = await readFile(
  new URL(import.meta.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf')),
);

await mkdir('assets/generated', { recursive: true });
await writeFile(
  'assets/generated/weather-icons.ttf',
  await subsetFont(font, String.fromCodePoint(...Object.values(glyphs))),
);
