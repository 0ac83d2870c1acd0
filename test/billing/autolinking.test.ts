/** Asks Expo's autolinking what CocoaPods and Gradle ask it during a build. */
import { execSync } from 'node:child_process';
import path from 'node:path';

function linked(platform) {
  const output = execSync(`npx expo-modules-autolinking resolve --platform ${platform} --json`, {
    cwd: path.join(__dirname, '../..'),
    encoding: 'utf8',
  });
  return JSON.parse(output).modules.find(({ packageName }) => packageName === 'store-billing');
}

it('links the Swift half into an iOS build', () => {
  expect(linked('apple')).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'StoreBillingModule' }],
  });
});

it('links the Kotlin half into an Android build', () => {
  expect(linked('android')).toMatchObject({
    projects: [{ modules: [{ classifier: 'app.loafclock.storebilling.StoreBillingModule' }] }],
  });
});
