import { createDatabase } from '@/data/database';
import type { Services } from '@/services';

import { type Album, createAlbum } from './album';
import { type Backups, createBackups } from './backups';
import { createCrumbLog, type CrumbLog } from './crumbLog';
import { createLaunch, type Launch } from './launch';
import { createMessages, type Messages } from './messages';
import { createNotices, type Notices } from './notices';
import { createOpenBakes, type OpenBakes } from './openBakes';
import { createPreferences, type Preferences } from './preferences';
import { createRecipeBook, type RecipeBook } from './recipeBook';
import { createStorage, type Storage } from './storage';
import { createSubscription, type Subscription } from './subscription';
import { createTicker, type Ticker } from './ticker';

/** The whole app but its screens. It lives outside React, so it works with none mounted. */
export interface App {
  services: Services;
  messages: Messages;
  storage: Storage;
  ticker: Ticker;
  preferences: Preferences;
  bakes: OpenBakes;
  recipes: RecipeBook;
  log: CrumbLog;
  album: Album;
  backups: Backups;
  notices: Notices;
  subscription: Subscription;
  launch: Launch;
  enterForeground(): Promise<void>;
  leaveForeground(): void;
}

export function createApp(services: Services): App {
  const messages = createMessages();
  const storage = createStorage(createDatabase(services.connect), messages);
  const ticker = createTicker(services.clock);
  const preferences = createPreferences(storage);
  const bakes = createOpenBakes(storage, ticker, services.newId);
  const album = createAlbum({ services, storage, messages });
  const subscription = createSubscription({ services, storage, messages });
  const launch = createLaunch(async () => {
    await preferences.load();
    await subscription.load();
    await bakes.load();
    void album.sweep();
  });
  const core = { services, messages, storage, ticker, preferences, bakes, album, launch };
  const notices = createNotices(core);

  return {
    ...core,
    notices,
    subscription,
    recipes: createRecipeBook(core),
    log: createCrumbLog(core),
    backups: createBackups(core),

    async enterForeground() {
      ticker.readPhone();
      ticker.start();
      if (!(await launch.open())) return;
      void subscription.refresh();
      await notices.refresh();
    },
    leaveForeground: ticker.stop,
  };
}
