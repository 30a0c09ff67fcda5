export const cardsServices = () => ({});
