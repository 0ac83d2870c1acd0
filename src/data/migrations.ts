/**
 * The schema, as the steps that build it. A database's `user_version` is the number it has run.
 * A released step is never edited: add another, with a test that puts rows in first.
 */
export const MIGRATIONS: string[] = [
  // 1: recipes, bakes, their logs and the baker's settings.
  `
  CREATE TABLE recipe (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    notes TEXT NOT NULL,
    starterHydration REAL NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    totalMin INTEGER NOT NULL,
    hydration REAL,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX recipeByUpdate ON recipe (updatedAt DESC, id);

  CREATE TABLE ingredient (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL REFERENCES recipe ON DELETE CASCADE,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    grams REAL NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('flour', 'water', 'starter', 'salt', 'other')),
    UNIQUE (recipeId, position)
  ) STRICT;

  CREATE TABLE step (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL REFERENCES recipe ON DELETE CASCADE,
    position INTEGER NOT NULL,
    title TEXT NOT NULL,
    durationMin INTEGER NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('active', 'rest')),
    note TEXT NOT NULL,
    shortestMin INTEGER,
    longestMin INTEGER,
    UNIQUE (recipeId, position)
  ) STRICT;

  CREATE TABLE bake (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL REFERENCES recipe ON DELETE CASCADE,
    mode TEXT NOT NULL CHECK (mode IN ('startAt', 'readyBy')),
    anchorTime INTEGER NOT NULL,
    startTime INTEGER NOT NULL,
    state TEXT NOT NULL
      CHECK (state IN ('scheduled', 'running', 'paused', 'finished', 'cancelled')),
    pausedAt INTEGER,
    pausedMs INTEGER NOT NULL,
    hydration REAL,
    recipeSnapshot TEXT NOT NULL
  ) STRICT;
  CREATE INDEX bakeByRecipe ON bake (recipeId);
  CREATE INDEX bakeByState ON bake (state);

  CREATE TABLE bakeStep (
    id TEXT PRIMARY KEY,
    bakeId TEXT NOT NULL REFERENCES bake ON DELETE CASCADE,
    position INTEGER NOT NULL,
    title TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('active', 'rest')),
    durationMin INTEGER NOT NULL,
    plannedStart INTEGER NOT NULL,
    plannedEnd INTEGER NOT NULL,
    actualEnd INTEGER,
    state TEXT NOT NULL CHECK (state IN ('pending', 'current', 'done', 'skipped')),
    notificationIds TEXT NOT NULL,
    UNIQUE (bakeId, position)
  ) STRICT;

  CREATE TABLE bakeLog (
    bakeId TEXT PRIMARY KEY REFERENCES bake ON DELETE CASCADE,
    recipeId TEXT NOT NULL REFERENCES recipe ON DELETE CASCADE,
    finishedAt INTEGER NOT NULL,
    isWaiting INTEGER NOT NULL DEFAULT 1,
    rating INTEGER CHECK (rating BETWEEN 1 AND 5),
    notes TEXT NOT NULL DEFAULT '',
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX logByFinish ON bakeLog (finishedAt DESC, bakeId);
  CREATE INDEX logByRecipe ON bakeLog (recipeId, finishedAt DESC, bakeId);
  CREATE INDEX logWaiting ON bakeLog (bakeId) WHERE isWaiting;

  CREATE TABLE photo (
    id TEXT PRIMARY KEY,
    bakeId TEXT NOT NULL REFERENCES bake ON DELETE CASCADE,
    fileUri TEXT NOT NULL UNIQUE,
    takenAt INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX photoByBake ON photo (bakeId);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    units TEXT NOT NULL CHECK (units IN ('g', 'oz')),
    clock24 INTEGER,
    notifyStepStart INTEGER NOT NULL,
    notifyWarning INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    active INTEGER NOT NULL,
    productId TEXT,
    expiresAt INTEGER,
    isTrial INTEGER NOT NULL,
    checkedAt INTEGER NOT NULL
  ) STRICT;
  `,

  // 2: crumb tags, drafts of logs, and the list of photo files that have no row.
  `
  ALTER TABLE bakeLog ADD COLUMN tags TEXT NOT NULL DEFAULT '[]';
  CREATE INDEX logByRating ON bakeLog (recipeId, rating DESC, finishedAt DESC);

  CREATE TABLE logDraft (
    bakeId TEXT PRIMARY KEY REFERENCES bake ON DELETE CASCADE,
    verdict TEXT NOT NULL
  ) STRICT;

  CREATE TABLE openPicker (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    bakeId TEXT NOT NULL REFERENCES bake ON DELETE CASCADE
  ) STRICT;

  CREATE TABLE strayFile (name TEXT PRIMARY KEY) STRICT;
  CREATE TRIGGER photoAdded AFTER INSERT ON photo
    BEGIN DELETE FROM strayFile WHERE name = new.fileUri; END;
  CREATE TRIGGER photoDeleted AFTER DELETE ON photo
    BEGIN INSERT INTO strayFile VALUES (old.fileUri); END;
  `,

  // 3: the pictures that have been picked but not kept yet.
  `ALTER TABLE openPicker ADD COLUMN uris TEXT NOT NULL DEFAULT 'null';`,

  // 4: loaves, temperatures, where a rest is spent, and busy hours.
  `
  ALTER TABLE recipe ADD COLUMN loaves INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE recipe ADD COLUMN writtenForC REAL NOT NULL DEFAULT 24;
  ALTER TABLE step ADD COLUMN place TEXT CHECK (place IN ('counter', 'fridge'));
  ALTER TABLE bake ADD COLUMN doughTempC REAL;
  UPDATE bake SET recipeSnapshot = json_set(recipeSnapshot, '$.loaves', 1, '$.writtenForC', 24);

  ALTER TABLE settings ADD COLUMN temperatureUnit TEXT NOT NULL DEFAULT 'C';
  ALTER TABLE settings ADD COLUMN sleep TEXT NOT NULL
    DEFAULT '{"from":"23:00","to":"06:00","days":[1,2,3,4,5,6,7]}';
  ALTER TABLE settings ADD COLUMN away TEXT NOT NULL DEFAULT '[]';
  `,

  // 5: the batch that each recipe was last scaled to.
  `
  CREATE TABLE batch (
    id TEXT PRIMARY KEY REFERENCES recipe ON DELETE CASCADE,
    loaves INTEGER NOT NULL,
    factor REAL NOT NULL
  ) STRICT;
  `,
];
