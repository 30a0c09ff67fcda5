export const BACKUP_SQL = `
CREATE TABLE restore_journal (id INTEGER PRIMARY KEY, settings TEXT NOT NULL);
`;
