import type { CardsServices } from '../groups/cards';

export const cardsServices = (): CardsServices => ({});
