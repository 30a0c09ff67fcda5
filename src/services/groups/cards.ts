export type CardsServices = object;
