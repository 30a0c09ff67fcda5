export const prayerServices = () => ({});
