export const khatma = {};
