import { Platform } from 'react-native';

import { t } from '@/i18n';

export const STORE_NAME = t(Platform.OS === 'android' ? 'plus.store.android' : 'plus.store.ios');
