export const TRACKER_SQL = ``;
