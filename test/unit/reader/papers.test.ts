import { INKS } from '../../../src/theme/palettes';
import { PAPERS } from '../../../src/theme/papers';
import { contrast } from '../../support/contrast';

test.each(Object.entries(PAPERS))(
  'every ink on %s paper has a contrast of 4.5',
  (_, { surfaces }) => {
    const faint = Object.entries(surfaces).flatMap(([tone, surface]) =>
      INKS.filter(ink => contrast(surface[ink], surface.background) < 4.5).map(
        ink => `${ink} on ${tone}`,
      ),
    );
    expect(faint).toEqual([]);
  },
);
