import { create } from 'zustand';

export type Toast = { id: number; message: string; undo?: () => void };

let shown = 0;

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** A passing message at the foot of the screen, with an Undo button if `undo` is given. */
export const showToast = (message: string, undo?: () => void) =>
  useToast.setState({ toast: { id: ++shown, message, undo } });

export const hideToast = () => useToast.setState({ toast: null });
