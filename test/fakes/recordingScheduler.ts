/** Records its calls. A test sets `found` and `answer`, and sends events with `emit`. */
export function recordingScheduler({ limit = 64, found = [], answer = [] } = {}) {
  const scheduler = {
    limit,
    onlyWhileOpen: false,
    found,
    calls: [],
    pending: [],
    emit: async _event => {},
    obstacles: async () => scheduler.found,
    async askPermission() {
      scheduler.calls.push('askPermission');
      scheduler.found = answer;
    },
    openSettings: async obstacle => void scheduler.calls.push(`openSettings ${obstacle}`),
    async schedule(alerts) {
      scheduler.calls.push('schedule');
      scheduler.pending = alerts;
    },
    async cancelAll() {
      scheduler.calls.push('cancelAll');
      scheduler.pending = [];
    },
    listen: listener => void (scheduler.emit = listener),
  };
  return scheduler;
}
