export const placeServices = () => ({
  locator: { locate: jest.fn(async () => 'denied') },
  compass: {
    watch(listener) {
      listener('missing');
      return () => {};
    },
  },
});
