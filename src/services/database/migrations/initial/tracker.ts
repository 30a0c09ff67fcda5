export const TRACKER_SQL = `
CREATE TABLE prayer_log (
  date TEXT NOT NULL,
  prayer TEXT NOT NULL,
  status TEXT NOT NULL,
  PRIMARY KEY (date, prayer)
);
CREATE TABLE excused_days (date TEXT NOT NULL PRIMARY KEY);
`;
