/** Generates the iOS and Android projects in a scratch folder, and reads what a build would get. */
import { execSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const root = path.join(__dirname, '..');
let project;
const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');

beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), 'loafclock-'));
  for (const name of ['package.json', 'app.config.js', 'plugins', 'assets']) {
    fs.cpSync(path.join(root, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'));
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execSync('npx expo prebuild --no-install', { cwd: project, env, stdio: 'pipe' });
});

afterAll(() => fs.rmSync(project, { recursive: true }));

function permissions({ removed }) {
  const tags = manifest().match(/<uses-permission[^>]*>/g);
  const names = tags.filter((tag) => tag.includes('tools:node="remove"') === removed);
  return names.map((tag) => /permission\.(\w+)/.exec(tag)[1]).sort();
}

it('asks Android for the permissions that the app uses', () => {
  expect(permissions({ removed: false })).toEqual([
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('strikes out the permissions that libraries would add for nothing', () => {
  expect(permissions({ removed: true })).toEqual([
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

it('sets alarms again after an update', () => {
  expect(manifest()).toMatch(
    /RebootBroadcastReceiver"[^>]*>\s*<intent-filter>\s*<action [^>]*MY_PACKAGE_REPLACED/,
  );
});

it('has the small icon that notices name', () => {
  expect(read('android/app/src/main/res/drawable/ic_notice.xml')).toContain('<vector');
});

it('points Gradle at a folder that holds Notifee’s core', () => {
  const [{ url }] = JSON.parse(
    /^android\.extraMavenRepos=(.*)$/m.exec(read('android/gradle.properties'))[1],
  );

  expect(fs.readdirSync(path.join(url, 'app/notifee'))).toEqual(['core']);
});

it.each(['fullBackupContent', 'dataExtractionRules'])(
  'keeps photos out of Android’s cloud backup by %s',
  (attribute) => {
    const [, rules] = new RegExp(`${attribute}="@(xml/\\w+)"`).exec(manifest());

    expect(read(`android/app/src/main/res/${rules}.xml`)).toContain(
      '<exclude domain="file" path="photos" />',
    );
  },
);

it('is entitled to time-sensitive notices on iOS', () => {
  expect(read('ios/Loafclock/Loafclock.entitlements')).toMatch(
    /usernotifications\.time-sensitive<\/key>\s*<true\/>/,
  );
});
