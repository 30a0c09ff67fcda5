export const AUDIO_SQL = `
CREATE TABLE radio_favourites (stationId TEXT PRIMARY KEY NOT NULL, pinnedAt TEXT NOT NULL);
CREATE TABLE talk_positions (
  talkId TEXT PRIMARY KEY NOT NULL,
  position INTEGER NOT NULL,
  duration INTEGER NOT NULL,
  heardAt TEXT NOT NULL
);
`;
