import { METHOD_NAMES, type AsrSchool, type MethodName } from './methods';

const COUNTRIES: Partial<Record<MethodName, string>> = {
  egypt: 'EG SD SS LY SY LB',
  karachi: 'PK IN BD AF NP',
  ummAlQura: 'SA YE',
  isna: 'US CA',
  dubai: 'AE',
  kuwait: 'KW',
  qatar: 'QA',
  singapore: 'SG BN',
  diyanet: 'TR',
  jakim: 'MY',
  kemenag: 'ID',
  morocco: 'MA EH',
  jordan: 'JO PS',
  moonsighting: 'GB',
  tehran: 'IR',
  france: 'FR',
  russia: 'RU',
  algeria: 'DZ',
  tunisia: 'TN',
  portugal: 'PT',
};

// Turkey is Hanafi too, but Diyanet publishes the earlier Asr.
const LATER_ASR = 'PK IN BD AF NP UZ TJ TM KZ KG RU';

/** What is usual in a country, by its ISO 3166 code. The result can be saved as settings. */
export function suggestedMethod(country: string | null): { method: number; asrSchool: AsrSchool } {
  const isAmong = (codes = '') => !!country && codes.split(' ').includes(country);
  const local = METHOD_NAMES.find(name => isAmong(COUNTRIES[name]));
  return {
    method: METHOD_NAMES.indexOf(local ?? 'worldLeague'),
    asrSchool: isAmong(LATER_ASR) ? 'hanafi' : 'shafi',
  };
}
