import type { ShellServices } from '../groups/shell';

export const shellServices = (): ShellServices => ({ shortcuts: null });
