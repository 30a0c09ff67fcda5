export const backupServices = () => ({});
