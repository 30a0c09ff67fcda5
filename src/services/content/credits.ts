import type { Bilingual } from '../../features/values';
import { packReader } from './contentSource';

export type Credit = { what: Bilingual; credit: Bilingual; terms: Bilingual; unconfirmed: boolean };

export const loadCredits = packReader<Credit[]>('credits');
