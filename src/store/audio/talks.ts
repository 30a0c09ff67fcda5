import type { Talk } from '../../features/audio/catalogue';
import { downloadId, TALK_FILE } from '../../features/audio/downloads';
import { isHeardThrough, JUMP_SECONDS, type PlayedTime } from '../../features/audio/playing';
import { momentOf } from '../../features/values';
import { playingTitles } from '../../i18n/labels/playingTitles';
import { urlIfSaved } from '../../services/audio/audioFiles';
import { TALK_POSITIONS } from '../../services/database/tables';
import { talkPosition } from '../../services/records/listeningRecords';
import { currentLocale, reportFailedSave } from '../settingsStore';
import { boundServices, showPlayedTime, useNowPlaying } from './nowPlayingStore';
import { seekTo, startProgramme, stopPlayback } from './playback';

const SAVE_EVERY_SECONDS = 10;

/** Plays a talk from where it was left, and from this device if it is downloaded. */
export function playTalk(talk: Talk): void {
  const { database, audioFiles, clock } = boundServices();
  const playing = { kind: 'talk', talk } as const;
  let time: PlayedTime | null = null;
  let stored = 0;
  let hasReported = false;

  function save() {
    if (!time || Math.floor(time.position) === stored) return;
    stored = Math.floor(time.position);
    const row = { talkId: talk.id, position: stored, duration: Math.floor(time.duration) };
    database
      .write(records => records.put(TALK_POSITIONS, { ...row, heardAt: momentOf(clock.now()) }))
      .catch(() => {
        if (!hasReported) reportFailedSave();
        hasReported = true;
      });
  }

  function moveTo(position: number, duration = 0) {
    time = { position, duration: duration || time?.duration || 0 };
    showPlayedTime(position, time.duration);
    if (Math.abs(position - stored) >= SAVE_EVERY_SECONDS) save();
  }

  async function whereLeft(): Promise<PlayedTime> {
    const left = await database.read(records => talkPosition(records, talk.id));
    stored = left && !isHeardThrough(left) ? left.position : 0;
    return { position: stored, duration: left?.duration ?? talk.seconds ?? 0 };
  }

  function show() {
    useNowPlaying.setState({ playing });
    if (time) moveTo(time.position);
  }

  startProgramme({
    show,
    async track() {
      const url =
        (await urlIfSaved(audioFiles, `${downloadId({ talk })}/${TALK_FILE}`)) ?? talk.url;
      time ??= await whereLeft();
      return {
        kind: 'talk',
        url,
        start: time.position,
        ...playingTitles(currentLocale(), playing),
      };
    },
    onTrack: show,
    onProgress: moveTo,
    onSeek: moveTo,
    skip: by => time && seekTo(time.position + by * JUMP_SECONDS),
    onRest: save,
    onEnded() {
      moveTo(time!.duration);
      stopPlayback();
    },
  });
}
