import * as v from 'valibot';
import {
  RECITATION_STYLES,
  STATION_KINDS,
  TALK_KINDS,
  type Reciter,
  type Station,
  type Talk,
} from '../../../src/features/audio/catalogue';
import { REPEAT_PAUSES, SPEEDS } from '../../../src/features/audio/settings';
import { LANGUAGES } from '../../../src/features/values';
import { SILENCE_FILE } from '../../../src/services/content/audioCatalogues';
import reciters from '../../audio/reciters.json';
import stations from '../../audio/stations.json';
import talks from '../../audio/talks.json';
import { expectDistinct, idsOf } from '../expectations';
import { plainWave } from '../sounds/plainWave';
import type { ContentStep } from '../step';
import { bilingual } from '../texts/fields';

const matching = (pattern: RegExp) => v.pipe(v.string(), v.regex(pattern));

/** Ids name folders of downloads, in which a full stop parts the fields. */
const id = matching(/^[a-z0-9_-]+$/);
const address = matching(/^https:\/\/\S+$/);

const reciterSchema: v.GenericSchema<Reciter> = v.strictObject({
  id,
  name: bilingual,
  style: v.picklist(RECITATION_STYLES),
  verseUrl: v.optional(v.pipe(address, v.endsWith('/{SSS}{AAA}.mp3'))),
  surahUrl: v.optional(v.pipe(address, v.endsWith('/{SSS}.mp3'))),
  timings: v.optional(v.string()),
  basmalaInVerseOne: v.optional(v.boolean()),
  faultyVerses: v.optional(v.array(matching(/^\d+:\d+$/))),
});

const stationSchema: v.GenericSchema<Station> = v.strictObject({
  id,
  kind: v.picklist(STATION_KINDS),
  name: bilingual,
  urls: v.pipe(v.array(address), v.nonEmpty()),
});

const talkSchema: v.GenericSchema<Talk> = v.strictObject({
  id,
  kind: v.picklist(TALK_KINDS),
  language: v.picklist(LANGUAGES),
  title: bilingual,
  speaker: bilingual,
  series: v.optional(bilingual),
  seconds: v.optional(v.number()),
  url: address,
});

export const step: ContentStep = {
  build(out) {
    function pack(
      name: string,
      schema: v.GenericSchema<unknown, { id: string }>,
      entries: unknown[],
    ) {
      const checked = v.parse(v.array(schema), entries);
      expectDistinct(`An id of ${name}`, idsOf(checked));
      out.pack(name, checked);
      return `${checked.length} ${name}`;
    }
    const longestPause = Math.max(...REPEAT_PAUSES) * Math.max(...SPEEDS);
    out.file(`assets/${SILENCE_FILE}`, plainWave(longestPause + 1));

    const everyTalk = talks.flatMap(({ talks: parts, ...shared }) =>
      parts.map(part => ({ ...shared, ...part })),
    );
    return [
      pack('reciters', reciterSchema, reciters),
      pack('stations', stationSchema, stations),
      pack('talks', talkSchema, everyTalk),
    ].join(', ');
  },
};
