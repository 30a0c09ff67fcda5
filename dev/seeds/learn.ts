import type { Seeder } from './seeder';

export const seedLearn: Seeder = async () => {};
