export const reflections = {
  autosave: {
    untouched: 'Saves as you type',
    saving: 'Saving…',
    saved: 'Saved',
    refused: 'Not saved yet',
    failed: 'Your text is still here. Free some space on the device, then try again.',
    leaveTitle: 'Leave without saving?',
    leaveMessage: 'Your latest changes are not saved, and will be lost if you leave now.',
    leave: 'Leave anyway',
  },
};
