export const LEARN_SQL = `
CREATE TABLE lesson_progress (lessonId TEXT PRIMARY KEY NOT NULL, doneAt TEXT NOT NULL);
`;
