import { INKS, PALETTES } from '../../../src/theme/palettes';
import { contrast } from '../../support/contrast';

test.each(Object.entries(PALETTES))(
  'in the %s theme every ink has 4.5:1 on its surface',
  (_, { surfaces }) => {
    const tooFaint = Object.entries(surfaces).flatMap(([tone, surface]) =>
      INKS.filter(ink => !(contrast(surface[ink], surface.background) >= 4.5)).map(
        ink => `${ink} on ${tone}`,
      ),
    );
    expect(tooFaint).toEqual([]);
  },
);
