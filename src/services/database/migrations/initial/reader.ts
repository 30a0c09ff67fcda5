export const READER_SQL = ``;
