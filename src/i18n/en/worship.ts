export const worship = {};
