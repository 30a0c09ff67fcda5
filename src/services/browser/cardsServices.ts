import type { CardsServices } from '../groups/cards';
import { browserPictures } from './browserPictures';

export const cardsServices = (): CardsServices => ({ pictures: browserPictures() });
