export const placeServices = () => ({});
