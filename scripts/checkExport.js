/** Exports the iOS and Android bundles, and fails if either holds anything from dev/ or test/. */
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT = 'dist/phones';

execSync(`npx expo export --platform all --source-maps --output-dir ${OUTPUT}`, {
  stdio: 'inherit',
});

const readJson = (file) => JSON.parse(fs.readFileSync(path.join(OUTPUT, file), 'utf8'));
const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const ours = readJson(`${bundle}.map`).sources.filter((file) => !file.includes('node_modules'));

  assert.ok(ours.includes('/app/_layout.tsx'), `The ${platform} bundle has no routes`);
  assert.deepEqual(
    ours.filter((file) => /^\/(dev|test)\/|\.test\./.test(file)),
    [],
  );

  const bytecode = fs.readFileSync(path.join(OUTPUT, bundle), 'latin1');
  assert.doesNotMatch(
    bytecode,
    /FakeBilling|hasHadTrial|Grant Plus/,
    'The fake store is in the bundle',
  );

  const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const bytes = [...files].reduce(
    (sum, file) => sum + fs.statSync(path.join(OUTPUT, file)).size,
    0,
  );
  console.log(`${platform}: ${(bytes / 1e6).toFixed(1)} MB, with nothing from dev/ or test/`);
}
