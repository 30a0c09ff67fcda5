import { serveAudio } from '../../dev/audioServer';
import { test as base } from './browser';

/** The desktop player and downloads, with every catalogue address led to a loopback server. */
export const test = base.extend({
  async audio({ app, page }, provide) {
    const server = await serveAudio();
    app.expectedErrors.push(/Failed to load resource/);
    await page.addInitScript(url => {
      sessionStorage.setItem('dev.Audio server', url);
      sessionStorage.setItem('dev.Word timings', 'even');
      Object.assign(globalThis, { elements: [], begun: [] });
      globalThis.Audio = class extends Audio {
        constructor(address) {
          super(address);
          elements.push(this);
          this.addEventListener('playing', () => begun.push(address.split('/').at(-1)), {
            once: true,
          });
        }
      };
    }, server.url);

    await provide({
      ...server,
      async launch(path, options) {
        await app.launch(path, options);
        await app.steer('Audio', 'real');
      },
      begun: () => page.evaluate(() => begun),
      sounding: () =>
        page.evaluate(() =>
          elements
            .filter(audio => !audio.paused && audio.readyState > 2 && audio.played.length > 0)
            .map(({ src, currentTime, playbackRate, preservesPitch }) => ({
              src,
              currentTime,
              playbackRate,
              preservesPitch,
            })),
        ),
    });
    await server.stop();
  },
});
