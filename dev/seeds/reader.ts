import type { Seeder } from './seeder';

export const seedReader: Seeder = async () => {};
