import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { Button } from '@/ui/Button';
import { Scroll } from '@/ui/Scroll';

import { Empty } from './Empty';
import { Screen } from './Screen';

/** Where a link to something deleted, or to nothing, ends up. */
export function Gone({ task }: { task?: boolean }): ReactNode {
  return (
    <Screen task={task}>
      <Scroll>
        <Empty title={t('failure.gone.title')} body={t('failure.gone.body')}>
          <Button
            look="plain"
            label={t('failure.gone.home')}
            onPress={() => router.dismissTo('/')}
          />
        </Empty>
      </Scroll>
    </Screen>
  );
}
