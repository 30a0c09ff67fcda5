import { INITIAL } from './001-initial';

export const MIGRATIONS = [INITIAL];
