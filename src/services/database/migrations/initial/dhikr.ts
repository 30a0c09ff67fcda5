export const DHIKR_SQL = `
CREATE TABLE wird_items (
  id TEXT PRIMARY KEY NOT NULL,
  type TEXT NOT NULL,
  refId TEXT NOT NULL,
  "order" INTEGER NOT NULL
);

CREATE TABLE wird_days (
  date TEXT PRIMARY KEY NOT NULL,
  done TEXT NOT NULL,
  run INTEGER NOT NULL
);
CREATE INDEX wird_days_by_run ON wird_days (run);

CREATE TABLE tasbih_programs (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  steps TEXT NOT NULL,
  createdAt TEXT NOT NULL
);

CREATE TABLE personal_duas (
  id TEXT PRIMARY KEY NOT NULL,
  text TEXT NOT NULL,
  people TEXT NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX personal_duas_by_time ON personal_duas (createdAt);

CREATE TABLE dua_favourites (duaId TEXT PRIMARY KEY NOT NULL);
`;
