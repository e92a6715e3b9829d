// Checks the phone bundles that `npm run export:native` writes.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist/native';
const MAX_BYTECODE_BYTES = 5e6;
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|benchmarks)\/|\.test\.tsx?$|mediapipe|\/sql\.js\//;
const FACE_DETECTOR_SOURCE = /face-detector|face-source\.android/;

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function readExportFile(relativePath) {
  return fs.readFileSync(path.join(EXPORT_DIRECTORY, relativePath));
}

function checkSources(platform, sources) {
  const filterSources = (pattern) => sources.filter((source) => pattern.test(source));
  assert(sources.includes('/src/device/capture.ts'), `${platform} lacks src/device.`);
  assert.deepEqual(filterSources(DEVELOPMENT_SOURCE), [], `${platform} has development code.`);
  const detectorSources = filterSources(FACE_DETECTOR_SOURCE);
  if (platform === 'ios') assert.deepEqual(detectorSources, [], 'ios has face detector code.');
  else assert.notDeepEqual(detectorSources, [], 'android lacks the face detector.');
}

function checkBytecode(platform, bytecode) {
  assert(bytecode.includes('--role-background'), `${platform} lacks the NativeWind styles.`);
  assert(
    bytecode.length <= MAX_BYTECODE_BYTES,
    `${platform} has ${bytecode.length} bytes of bytecode, above ${MAX_BYTECODE_BYTES}.`,
  );
}

/** Exported assets are named by their hash, so the names come from the source map. */
function printFonts(sources, assets) {
  const isFont = (name) => /(ttf|otf)$/.test(name);
  const fontBytes = assets
    .filter((asset) => isFont(asset.ext))
    .reduce((sum, asset) => sum + readExportFile(asset.path).length, 0);
  const names = sources.filter(isFont).map((source) => path.basename(source));
  console.log(`  fonts, ${formatMegabytes(fontBytes)}: ${names.join(', ') || 'none'}`);
}

const { fileMetadata } = JSON.parse(readExportFile('metadata.json'));
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const bytecode = readExportFile(bundle);
  const { sources } = JSON.parse(readExportFile(`${bundle}.map`));
  console.log(`${platform}: ${formatMegabytes(bytecode.length)} of Hermes bytecode`);
  printFonts(sources, assets);
  checkSources(platform, sources);
  checkBytecode(platform, bytecode);
}
