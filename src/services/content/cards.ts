import {
  quranPassage,
  type Greetings,
  type Measures,
  type Passage,
  type Role,
  type Subject,
} from '../../features/cards';
import { BASMALA, verseIndex, type Translation, type VerseRef } from '../../features/quran';
import { citesQuran } from '../../features/texts';
import type { Language } from '../../features/values';
import { sourceLabel } from '../../i18n/labels/sourceLabel';
import type { Locale } from '../../i18n/locale';
import { packReader, type ContentSource } from './contentSource';
import { loadTranslation } from './quranText';
import { loadScript } from './script';
import { loadAzkarSets, loadDivineNames, loadDuas, loadRemembrance } from './texts';

export const loadMeasures = packReader<Measures>('card_measures');

const loadGreetings = packReader<Greetings>('greetings');

/** The du'as by topic, then the sets of azkar. */
export async function loadTextGroups(content: ContentSource) {
  const [{ topics, duas }, sets] = await Promise.all([loadDuas(content), loadAzkarSets(content)]);
  return [
    ...topics.map(({ id, title }) => ({ title, texts: duas.filter(dua => dua.topic === id) })),
    ...sets.map(({ title, items }) => ({ title, texts: items })),
  ];
}

type Wording = { locale: Locale; isTranslated: boolean; edition: Translation };

const said = (role: Role, language: Language, text: string): Passage => ({ role, language, text });

async function ofVerse(content: ContentSource, verse: VerseRef, wording: Wording) {
  const { locale, isTranslated, edition } = wording;
  const words = quranPassage(await loadScript(content), verse);
  const source = sourceLabel(locale, verse);
  if (!isTranslated) return [words, said('reference', locale.language, source)];

  const translator = locale.t(`reader.translations.${edition}`);
  return [
    words,
    said('gloss', 'en', (await loadTranslation(content, edition))[verseIndex(verse)]!),
    said('reference', locale.language, locale.t('cards.translatedBy', { source, translator })),
  ];
}

async function ofText(content: ContentSource, id: string, { locale, isTranslated }: Wording) {
  const text = await loadRemembrance(content, id);
  if (!text) return null;
  const passages = [said('heading', locale.language, text.title[locale.language])];
  if (citesQuran(text.source)) {
    const script = await loadScript(content);
    if (text.basmala) passages.push(quranPassage(script, BASMALA, { medallion: false }));
    passages.push(quranPassage(script, text.source));
  } else passages.push(said('recited', 'ar', text.arabic));
  if (isTranslated) passages.push(said('gloss', 'en', text.english));
  return [...passages, said('reference', locale.language, sourceLabel(locale, text.source))];
}

async function ofName(content: ContentSource, number: number, { locale, isTranslated }: Wording) {
  const { t, language } = locale;
  const { names, source } = await loadDivineNames(content);
  const name = names[number - 1];
  if (!name) return null;
  return [
    said('heading', language, t('cards.names')),
    said('display', 'ar', name.arabic),
    language === 'ar'
      ? said('gloss', 'ar', name.meaning.ar)
      : said('subtitle', 'en', name.transliteration),
    ...(isTranslated ? [said('gloss', 'en', name.meaning.en)] : []),
    said('reference', language, t('cards.nameNumber', { number })),
    said('reference', language, t('cards.nameList', { source: sourceLabel(locale, source) })),
  ];
}

/** A greeting is a plain good wish, so it cites nothing. */
function ofGreeting(
  { title, wish }: Greetings[keyof Greetings],
  { locale, isTranslated }: Wording,
) {
  return [
    said('display', 'ar', title.ar),
    ...(locale.isRtl || !isTranslated
      ? wish.ar.split('\n').map(line => said('gloss', 'ar', line))
      : []),
    ...(isTranslated ? [said('subtitle', 'en', title.en), said('gloss', 'en', wish.en)] : []),
  ];
}

/** What a card says, from top to bottom. Null if there is no such text or Name. */
export async function loadPassages(
  content: ContentSource,
  { kind, id }: Subject,
  wording: Wording,
): Promise<Passage[] | null> {
  if (kind === 'verse') return ofVerse(content, id, wording);
  if (kind === 'text') return ofText(content, id, wording);
  if (kind === 'name') return ofName(content, id, wording);
  return ofGreeting((await loadGreetings(content))[id], wording);
}
