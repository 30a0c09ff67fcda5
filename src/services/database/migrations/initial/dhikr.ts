export const DHIKR_SQL = ``;
