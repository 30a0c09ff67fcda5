import type { Seeder } from './seeder';

export const seedTracker: Seeder = async () => {};
