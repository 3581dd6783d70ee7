// The stored format of study.db. Append a script for each change, and never edit one that has shipped.
// Times are epoch milliseconds.
export const MIGRATIONS = [
  `
  CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY,
    surah INTEGER NOT NULL,
    ayah INTEGER NOT NULL,
    folder TEXT NOT NULL COLLATE NOCASE,
    createdAt INTEGER NOT NULL,
    UNIQUE (folder, surah, ayah)
  );
  CREATE INDEX bookmarksByAyah ON bookmarks (surah, ayah);

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    surah INTEGER NOT NULL,
    ayah INTEGER NOT NULL,
    body TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX notesByAyah ON notes (surah, ayah);
  CREATE INDEX notesByUpdate ON notes (updatedAt);

  CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    fromRef TEXT NOT NULL,
    toRef TEXT NOT NULL,
    hideMode TEXT NOT NULL,
    repeats INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE items (
    planId TEXT NOT NULL REFERENCES plans ON DELETE CASCADE,
    surah INTEGER NOT NULL,
    ayah INTEGER NOT NULL,
    intervalDays INTEGER NOT NULL,
    easeTenths INTEGER NOT NULL,
    dueAt INTEGER NOT NULL,
    lastResult TEXT NOT NULL,
    PRIMARY KEY (planId, surah, ayah)
  ) WITHOUT ROWID;
  `,
  // When an ayah was first rated, which paces the new ones. Unknown for those rated before.
  'ALTER TABLE items ADD COLUMN startedAt INTEGER',
];
