export const STUDY_SQL = ``;
