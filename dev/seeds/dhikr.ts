import type { Seeder } from './seeder';

export const seedDhikr: Seeder = async () => {};
