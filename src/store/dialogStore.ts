import { create } from 'zustand';

type Message = { title: string; message: string; tone?: 'info' | 'success' | 'danger' };

type Dialog = Message & { action?: string; answer: (accepted: boolean) => void };

/** Phones cannot show a dialog over a sheet, so open sheets step aside while one waits. */
export const useDialogs = create(() => ({ waiting: [] as Dialog[], openSheets: 0 }));

function show(request: Omit<Dialog, 'answer'>): Promise<boolean> {
  const { waiting } = useDialogs.getState();
  const isRepeat = waiting.some(
    ({ title, message }) => title === request.title && message === request.message,
  );
  if (isRepeat) return Promise.resolve(false);
  return new Promise(resolve => {
    const dialog: Dialog = {
      ...request,
      answer(accepted) {
        useDialogs.setState(state => ({
          waiting: state.waiting.filter(other => other !== dialog),
        }));
        resolve(accepted);
      },
    };
    useDialogs.setState({ waiting: [...waiting, dialog] });
  });
}

export const inform = async (message: Message): Promise<void> => void (await show(message));

/** True if the user chooses `action`, false if they cancel. */
export const askToConfirm = (question: Message & { action: string }) => show(question);
