import type { AudioServices } from '../groups/audio';

export const audioServices = (): AudioServices => ({});
