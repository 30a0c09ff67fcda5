import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import { useMemo, useState } from 'react';
import { Grid } from '../../../components/molecules/Grid';
import { RowGroup } from '../../../components/molecules/Section';
import { ChoiceRow } from '../../../components/organisms/ChoiceRow';
import { ownLanguageFirst, type Talk } from '../../../features/audio/catalogue';
import { catalogueSearch } from '../../../features/audio/catalogueSearch';
import { useLocale } from '../../../hooks/useLocale';
import { groupedBy } from '../../../utils/lists';

const ALL = 'all';

/** Narrows talks to one group. A choice that the talks no longer offer counts as all of them. */
function useNarrowed(
  talks: Talk[],
  keyOf: (talk: Talk) => string,
  labelOf: (talk?: Talk) => string,
) {
  const [choice, onChange] = useState(ALL);
  const groups = groupedBy(talks, keyOf);
  const options = [ALL, ...groups.keys()].map(value => ({
    value,
    label: labelOf(groups.get(value)?.[0]),
  }));
  return {
    talks: groups.get(choice) ?? talks,
    row: groups.size > 1 && { options, value: groups.has(choice) ? choice : ALL, onChange },
  };
}

/** The talks of one kind that match the search, and the rows that narrow them further. */
export function useTalkFilters(talks: Talk[], kind: string, query: string) {
  const { t, language } = useLocale();
  const search = useMemo(
    () =>
      catalogueSearch(ownLanguageFirst(talks, language), talk => [
        talk.title,
        talk.speaker,
        talk.series,
      ]),
    [talks, language],
  );
  const spoken = useNarrowed(
    talks.filter(talk => talk.kind === kind),
    talk => talk.language,
    talk => t(`audio.languages.${talk?.language ?? ALL}`),
  );
  const given = useNarrowed(
    spoken.talks,
    talk => talk.speaker.en,
    talk => talk?.speaker[language] ?? t('audio.allSpeakers'),
  );

  return {
    matching: search(query).filter(talk => given.talks.includes(talk)),
    filters: (spoken.row || given.row) && (
      <RowGroup>
        <Grid gap="none">
          {spoken.row && <ChoiceRow icon={Languages} label={t('audio.language')} {...spoken.row} />}
          {given.row && <ChoiceRow icon={Mic} label={t('audio.speaker')} {...given.row} />}
        </Grid>
      </RowGroup>
    ),
  };
}
