/** Stand-ins for the Swift and Kotlin halves. A test that uses them mocks the module's index. */
import { NativeModule } from 'expo';
import { Platform } from 'react-native';

import { requirePlayBilling, requireStoreKit } from '../../modules/store-billing';

export const ANNUAL = 'loafclock_plus_annual';
export const MONTHLY = 'loafclock_plus_monthly';

const answers = (value) => jest.fn(async () => value);

export const codedError = (code) => Object.assign(new Error('The store’s words'), { code });
export const playReply = (items = [], code = 0) => ({ code, message: '', items });

function install(platform, requireHalf, functions) {
  jest.replaceProperty(Platform, 'OS', platform);
  const half = Object.assign(new NativeModule(), functions);
  requireHalf.mockReturnValue(half);
  return half;
}

export const fakeStoreKit = (products) =>
  install('ios', requireStoreKit, {
    products: answers(products),
    purchase: answers({ outcome: 'userCancelled' }),
    sync: answers(),
    currentEntitlements: answers([]),
    unfinished: answers([]),
    finish: answers(),
  });

export const fakePlay = (products) =>
  install('android', requirePlayBilling, {
    connect: answers(playReply()),
    products: answers(playReply(products)),
    purchases: answers(playReply()),
    acknowledge: answers(playReply()),
    openSheet: answers(playReply()),
  });
