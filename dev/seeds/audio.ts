import type { Seeder } from './seeder';

export const seedAudio: Seeder = async () => {};
