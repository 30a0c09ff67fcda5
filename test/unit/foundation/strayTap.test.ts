import { isStrayTap } from '../../../src/components/atoms/strayTap';

const tap = (currentTarget, timestamp, more = {}) =>
  isStrayTap({ currentTarget, nativeEvent: { timestamp, pageX: 100, pageY: 700, ...more } });

test.each([
  ['another control under the same finger', ['tab', 200], true],
  ['the same control, as when counting', ['rating', 80], false],
  ['another control, after a pause', ['tab', 600], false],
  ['the control beside it', ['tab', 200, { pageX: 150 }], false],
  ['a screen reader’s press', ['tab', 200, { pageX: undefined }], false],
  ['a browser’s second click', ['tab', undefined, { detail: 2 }], true],
  ['a browser’s single click', ['tab', undefined, { detail: 1 }], false],
])('a second tap on %s', (_, second, isStray) => {
  tap('rating', 0);
  expect(tap(...second)).toBe(isStray);
});
