export const shellServices = () => ({});
