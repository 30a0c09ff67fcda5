export const audioServices = () => ({});
