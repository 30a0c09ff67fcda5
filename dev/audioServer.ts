import { plainWave } from '../content/build/sounds/plainWave';
import { hafsText } from '../content/build/quranSources';
import { listen } from '../scripts/serve';
import { evenTimings } from './standIns/evenTimings';

type Fault = 'not found' | 'web page' | 'page as audio' | 'dropped' | 'no answer';

const TALK_SECONDS = 120;
const TONE_HERTZ = 440;
const PAGE = `<!doctype html><title>Sign in</title>${'<p>Sign in to this network.</p>'.repeat(60)}`;

/**
 * Serves a generated tone on loopback for any path. `002.mp3` and `002005.mp3` last as long as the
 * even timings say, `1.5s.mp3` as long as its name says, and anything else two minutes.
 */
export async function serveAudio({ delayMs = 0 } = {}) {
  const text = hafsText();
  const requests: string[] = [];
  /** What goes wrong with paths that hold the key. */
  const faults = new Map<string, Fault>();

  function secondsOf(path: string): number {
    const [, surah, ayah] = /\/(\d{3})(\d{3})?\.mp3$/.exec(path) ?? [];
    if (!surah) return Number(/\/([\d.]+)s\.mp3$/.exec(path)?.[1] ?? TALK_SECONDS);
    return evenTimings(text, Number(surah), !ayah).verses.at(ayah ? Number(ayah) - 1 : -1)!.end;
  }

  const server = await listen((request, reply) => {
    const path = request.url!;
    const fault = [...faults].find(([part]) => path.includes(part))?.[1];
    requests.push(path);
    reply.setHeader('Access-Control-Allow-Origin', '*').setHeader('Cache-Control', 'no-store');
    if (fault === 'no answer') return;
    if (fault && fault !== 'dropped') {
      const type = fault === 'page as audio' ? 'audio/mpeg' : 'text/html';
      return reply.writeHead(fault === 'not found' ? 404 : 200, { 'Content-Type': type }).end(PAGE);
    }

    const file = plainWave(secondsOf(path), TONE_HERTZ);
    const from = /bytes=(\d+)-/.exec(request.headers.range ?? '')?.[1];
    const body = file.subarray(Number(from ?? 0));
    reply.writeHead(from ? 206 : 200, {
      'Content-Type': 'audio/wav',
      'Content-Length': body.length,
      'Accept-Ranges': 'bytes',
      ...(from && { 'Content-Range': `bytes ${from}-${file.length - 1}/${file.length}` }),
    });
    if (!fault) return setTimeout(() => reply.end(body), delayMs);
    reply.write(file.subarray(Number(from ?? 0), file.length / 2), () => reply.destroy());
  });
  return { ...server, requests, faults };
}
