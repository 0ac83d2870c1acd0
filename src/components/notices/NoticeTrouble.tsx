import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import type { Obstacle } from '@/services/notifier';
import { Callout } from '@/ui/Callout';

/** The obstacles that are sure to cost a baker a reminder. The rest show only in Settings. */
const SERIOUS: Obstacle[] = ['permission', 'sound', 'channel', 'exactAlarms'];

export function useSeriousObstacle(): Obstacle | undefined {
  return useStore(useApp().notices.store, ({ checks }) => {
    return checks.find(
      ({ obstacle, status }) => status === 'inTheWay' && SERIOUS.includes(obstacle),
    )?.obstacle;
  });
}

/** The banners of a live bake. */
export function NoticeTrouble(): ReactNode {
  const { preferences } = useApp();
  const obstacle = useSeriousObstacle();
  if (!useSettings().notifyStepStart) {
    const switchOn = {
      label: t('notices.switchedOff.fix'),
      onPress: () => preferences.change({ notifyStepStart: true }),
    };
    return <Callout icon="bellOff" title={t('notices.switchedOff.title')} actions={[switchOn]} />;
  }
  return (
    <>
      {obstacle && <ObstacleCallout obstacle={obstacle} />}
      <SchedulingFailure />
    </>
  );
}

export function ObstacleCallout({ obstacle }: { obstacle: Obstacle }): ReactNode {
  const { notices } = useApp();
  const isSerious = SERIOUS.includes(obstacle);
  return (
    <Callout
      icon={isSerious ? 'bellOff' : 'info'}
      wash={isSerious ? 'crust' : 'honey'}
      title={t(`notices.obstacle.${obstacle}.title`)}
      body={t(`notices.obstacle.${obstacle}.body`)}
      actions={[
        {
          label: t(`notices.obstacle.${obstacle}.fix`),
          onPress: () => notices.clearObstacle(obstacle),
        },
      ]}
    />
  );
}

export function SchedulingFailure(): ReactNode {
  const { notices } = useApp();
  const cause = useStore(notices.store, ({ failure }) => failure);
  if (cause === null) return null;
  return (
    <Callout
      icon="alert"
      wash="crust"
      title={t('notices.failed.title')}
      body={t('notices.failed.body', { cause })}
      actions={[{ label: t('common.tryAgain'), onPress: notices.refresh }]}
    />
  );
}
