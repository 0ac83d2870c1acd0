import { createStore, type StoreApi } from 'zustand';

import { t } from '@/i18n';
import { createFormat } from '@/i18n/format';
import { answerText } from '@/i18n/noticeText';
import { causeOf } from '@/lib/errors';
import { pressButton } from '@/lib/notices/buttons';
import { SECOND } from '@/lib/time';
import type { Check, NoticeEvent, Obstacle } from '@/services/notifier';

import type { Launch } from '../launch';
import type { Messages } from '../messages';
import { createReconciler, type ReconcilerNeeds, type Scope } from './reconciler';

const ONE_OFF_DELAY_SECONDS = 5;
const TEST_GROUP = 'test';

export interface NoticeState {
  checks: Check[];
  /** Why the last pass couldn't set every notice. */
  failure: string | null;
  /** A bake whose notice was tapped, until a screen has opened it. */
  bakeToOpen: string | null;
}

/** Decides when the reconciler runs, and answers what the baker does with a notice. */
export interface Notices {
  store: StoreApi<NoticeState>;
  /** Looks at the phone's settings again, and sets every notice afresh. */
  refresh(): Promise<void>;
  askPermission(): Promise<boolean>;
  clearObstacle(obstacle: Obstacle): Promise<void>;
  sendTest(): Promise<void>;
  markOpened(): void;
}

export function createNotices(
  needs: ReconcilerNeeds & { launch: Launch; messages: Messages },
): Notices {
  const { services, bakes, preferences, ticker, launch, messages } = needs;
  const { notifier, clock } = services;
  const reconciler = createReconciler(needs);
  const store = createStore<NoticeState>(() => ({ checks: [], failure: null, bakeToOpen: null }));
  const soon = (): number => clock.now() + ONE_OFF_DELAY_SECONDS * SECOND;
  const showFailure = (error: unknown): void => store.setState({ failure: causeOf(error) });

  async function reconcile(scope: Scope = 'changes'): Promise<void> {
    // With the bakes unread, every pending notice would look unwanted.
    if (!(await launch.open())) return;
    await reconciler.run(scope).then(() => store.setState({ failure: null }), showFailure);
  }

  async function checkPhone(): Promise<void> {
    const status = (await notifier.getPermission()) === 'granted' ? 'clear' : 'inTheWay';
    store.setState({
      checks: [{ obstacle: 'permission', status }, ...(await notifier.runChecks())],
    });
  }

  async function refresh(): Promise<void> {
    await reconcile('everything');
    await checkPhone().catch(showFailure);
  }

  async function askPermission(): Promise<boolean> {
    const permission = await notifier.requestPermission().catch(showFailure);
    await refresh();
    return permission === 'granted';
  }

  /** The app may be closed, so what came of a button is told in another notice. */
  async function answerButton({ id, groupId }: NoticeEvent): Promise<void> {
    const outcome = await bakes.apply(groupId, (bake, now) => pressButton(bake, id, now));
    const bake = bakes.store.getState().bakes.find((open) => open.id === groupId);
    if (!bake) return;
    const format = createFormat(preferences.store.getState(), ticker.store.getState());
    const body = outcome === 'applied' ? answerText(bake, format) : t(`notices.answer.${outcome}`);
    reconciler.sendOneOff({
      fireAt: soon(),
      groupId,
      title: bake.recipeSnapshot.name,
      body,
    });
  }

  notifier.listen(async (event) => {
    ticker.readPhone();
    if (!(await launch.open())) return;
    await bakes.catchUp();
    if (event.pressed === 'notice') {
      if (event.groupId !== TEST_GROUP) store.setState({ bakeToOpen: event.groupId });
    } else if (event.pressed) {
      await answerButton(event);
    }
    await reconcile();
  });
  bakes.store.subscribe(() => reconcile());
  preferences.store.subscribe(() => reconcile());

  return {
    store,
    refresh,
    askPermission,
    async clearObstacle(obstacle) {
      // Until the app has asked once, the system's settings have no switch for it.
      if (obstacle === 'permission' && (await askPermission())) return;
      await notifier.openSettings(obstacle).catch((error) => messages.show(causeOf(error)));
    },
    async sendTest() {
      if (!(await askPermission())) return messages.show(t('notices.test.denied'));
      const text = { title: t('notices.test.title'), body: t('notices.test.body') };
      reconciler.sendOneOff({ fireAt: soon(), groupId: TEST_GROUP, ...text });
      await reconcile();
      if (!store.getState().failure)
        messages.show(t('notices.test.sent', { seconds: ONE_OFF_DELAY_SECONDS }));
    },
    markOpened: () => store.setState({ bakeToOpen: null }),
  };
}
