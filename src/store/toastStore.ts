import { create } from 'zustand';

type Toast = { message: string; undo?: () => void };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** A passing message at the foot of the screen, with an Undo button if `undo` is given. */
export const showToast = (message: string, undo?: () => void) =>
  useToast.setState({ toast: { message, undo } });

export const hideToast = () => useToast.setState({ toast: null });
