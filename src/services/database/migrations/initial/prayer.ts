export const PRAYER_SQL = ``;
