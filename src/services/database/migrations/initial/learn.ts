export const LEARN_SQL = ``;
