export const BACKUP_SQL = ``;
