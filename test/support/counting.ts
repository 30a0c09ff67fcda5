/** Taps a counter's orb as fast as the page takes it, with no render between the taps. */
export const tapOrb = (page, times) =>
  page
    .getByTestId('count-orb')
    .filter({ visible: true })
    .evaluate((orb, taps) => {
      for (let made = 0; made < taps; made++) orb.click();
    }, times);

export const pulsesOf = page => page.evaluate(() => munisDev.haptics.pulses);
