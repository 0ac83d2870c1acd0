import { contentOf } from '@/lib/recipe/recipe';
import { createApp } from '@/state/app';

import { FakeDisk } from './FakeDisk';
import { FakeNotifier } from './FakeNotifier';
import { FakeDocuments, FakePhotoFolder, FakePhotoPicker, sha256 } from './FakePhotos';
import { FakeBilling } from '../../dev/FakeBilling';
import { at, idSource, loaf } from '../support/builders';

const { setImmediate } = jest.requireActual('node:timers');

/** Lets all the work that is under way finish. */
export const idle = () => new Promise((resolve) => setImmediate(resolve));

/** A phone with the app's real state on it. It is Monday 09:00 until a test moves the clock. */
export class FakePhone {
  now = at('09:00');
  timeZone = 'UTC';
  uses24Hours = true;
  disk = new FakeDisk();
  notifier = new FakeNotifier(() => this.now);
  billing = new FakeBilling(() => this.now);
  photoPicker = new FakePhotoPicker();
  photoFolder = new FakePhotoFolder();
  documents = new FakeDocuments();
  newId = idSource();
  TimePicker;
  app;

  /** Starts the app's process, with nothing in memory. */
  boot() {
    this.app?.leaveForeground();
    this.app = createApp({
      connect: this.disk.connect,
      newId: this.newId,
      clock: {
        now: () => this.now,
        timeZone: () => this.timeZone,
        uses24Hours: () => this.uses24Hours,
      },
      sha256,
      notifier: this.notifier,
      billing: this.billing,
      photoPicker: this.photoPicker,
      photoFolder: this.photoFolder,
      documents: this.documents,
      TimePicker: this.TimePicker,
    });
    return this.app;
  }

  /** Opens the app without its screens, and puts the phone down again. */
  async visit(app = this.app ?? this.boot()) {
    await app.enterForeground();
    await idle();
    app.leaveForeground();
    return app;
  }

  async addRecipe(changes = {}) {
    const app = this.app ?? (await this.visit());
    return app.recipes.save(loaf(changes));
  }

  async recipe(id) {
    return (await this.app.recipes.one(id).queryFn()).recipe;
  }

  async addBake(recipeId, anchor = { mode: 'startAt', anchorTime: this.now }) {
    const recipeSnapshot = contentOf(await this.recipe(recipeId));
    const bakeId = await this.app.bakes.schedule({ recipeId, recipeSnapshot, ...anchor });
    await idle();
    return bakeId;
  }

  /** Starts a bake now, and logs it a day later. */
  async addLoggedBake(recipeId, { photos = 0, during = undefined, ...verdict } = {}) {
    const bakeId = await this.addBake(recipeId);
    await during?.(bakeId);
    await this.pass(24 * 60);
    const { log, album } = await this.visit();
    for (let photo = 0; photo < photos; photo++) await album.add(bakeId, 'camera');
    const { bake } = await log.record(bakeId).queryFn();
    await log.save(bake, { rating: null, tags: [], notes: '', ...verdict });
    return bakeId;
  }

  async exportBackup() {
    await this.app.backups.export();
    return this.documents.shared.bytes;
  }

  async restoreBackup(bytes) {
    this.documents.toPick = bytes;
    await (await this.app.backups.pick())?.accept();
    await idle();
  }

  /** Every row and every file. */
  contents() {
    return { rows: this.disk.dump(), files: Object.fromEntries(this.photoFolder.files) };
  }

  get message() {
    return this.app.messages.store.getState().text;
  }

  async apply(bakeId, rule) {
    await this.app.bakes.apply(bakeId, rule);
    await idle();
  }

  /** Moves the clock on, delivering notices as they fall due. */
  async pass(minutes) {
    this.now += minutes * 60_000;
    await this.notifier.deliverDue();
  }
}
