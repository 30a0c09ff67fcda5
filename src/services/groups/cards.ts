import type { Pictures } from '../pictures';

export type CardsServices = { pictures: Pictures };
