export const cardsServices = () => ({
  pictures: { savesTo: 'photos', save: jest.fn(async () => true), share: jest.fn(async () => {}) },
});
