import type { Seeder } from './seeder';

export const seedStudy: Seeder = async () => {};
