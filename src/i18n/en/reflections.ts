export const reflections = {};
