export const alertsServices = () => ({});
