// The web's icon font, with only the icons that the app names. The whole of it is a third of Home's bytes.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE = 'app/src';
const OUT = 'app/assets/generated/icons';

export async function buildIcons(): Promise<void> {
  const glyphs = require(`${VENDOR}/glyphmaps/Ionicons.json`) as Record<string, number>;
  const quoted = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .flatMap((name) => readFileSync(join(SOURCE, name), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g));
  const named = new Set(quoted.flatMap((name) => [name, `${name}-outline`]));
  const kept = Object.entries(glyphs).filter(([name]) => named.has(name));
  const text = String.fromCodePoint(...kept.map(([, code]) => code));
  const font = readFileSync(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
  writeFileSync(`${OUT}.ttf`, await subsetFont(font, text, { targetFormat: 'sfnt' }));
  writeFileSync(`${OUT}.json`, JSON.stringify(Object.fromEntries(kept)));
}
