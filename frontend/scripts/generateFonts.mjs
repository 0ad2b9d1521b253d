// Writes the subset fonts and the icon glyph map to generated/.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const FRONTEND_DIRECTORY = path.dirname(import.meta.dirname);
const OUTPUT_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'generated');
const ICON_PACKAGE_PATH = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const IGNORED_DIRECTORY_PATTERN = /^(\..*|node_modules|dist.*|generated|android|ios)$/;
const OUTPUT_FORMATS = { ttf: 'sfnt', woff2: 'woff2' };

const ICON_SOURCE_DIRECTORIES = [
  FRONTEND_DIRECTORY,
  path.join(require.resolve('react-native-paper/package.json'), '../src'),
  path.join(require.resolve('react-native-paper-dates/package.json'), '../src'),
];

const TEXT_CODE_POINT_RANGES = [
  [0x0020, 0x024f], // Latin, with Extended-A and Extended-B
  [0x02bb, 0x02bc], // Modifier apostrophes
  [0x0300, 0x0328], // Combining diacritics
  [0x0400, 0x045f], // Cyrillic
  [0x0490, 0x0491], // Ukrainian ghe with upturn
  [0x1e9e, 0x1ef9], // Capital sharp s and Vietnamese
  [0x2000, 0x203a], // Punctuation
  [0x20a0, 0x20bf], // Currency signs
  [0x2116, 0x2116], // Numero sign
  [0x2212, 0x2212], // Minus sign
];

function listSourceFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (!entry.isDirectory()) return /(?<!\.test)\.tsx?$/.test(entry.name) ? entryPath : [];
    return IGNORED_DIRECTORY_PATTERN.test(entry.name) ? [] : listSourceFiles(entryPath);
  });
}

/** Returns the glyph map of the icon names that occur as string literals in the source. */
function createGlyphMap() {
  const literals = new Set(
    ICON_SOURCE_DIRECTORIES.flatMap(listSourceFiles).flatMap(
      (filePath) => readFileSync(filePath, 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? [],
    ),
  );
  const allGlyphs = require(`${ICON_PACKAGE_PATH}/glyphmaps/MaterialCommunityIcons.json`);
  return Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => literals.has(name)));
}

/** Writes `fontName` in each output format, unless its inputs are unchanged since the last run. */
async function writeSubset(fontName, sourceModule, codePoints) {
  const sourceFont = readFileSync(require.resolve(sourceModule));
  const text = String.fromCodePoint(...codePoints);
  const inputHash = createHash('sha256').update(sourceFont).update(text).digest('hex');
  const hashPath = path.join(OUTPUT_DIRECTORY, `${fontName}.sha256`);
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === inputHash) return;

  for (const [extension, targetFormat] of Object.entries(OUTPUT_FORMATS)) {
    const subset = await subsetFont(sourceFont, text, { targetFormat, noHinting: true });
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${fontName}.${extension}`), subset);
  }
  writeFileSync(hashPath, inputHash);
}

const glyphMap = createGlyphMap();
const textCodePoints = TEXT_CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index),
);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(path.join(OUTPUT_DIRECTORY, 'glyphMap.json'), JSON.stringify(glyphMap));
await writeSubset(
  'Icons',
  `${ICON_PACKAGE_PATH}/Fonts/MaterialCommunityIcons.ttf`,
  Object.values(glyphMap),
);
await writeSubset(
  'NunitoRegular',
  '@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf',
  textCodePoints,
);
await writeSubset(
  'NunitoBold',
  '@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf',
  textCodePoints,
);
