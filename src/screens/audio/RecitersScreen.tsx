import Mic from 'lucide-react-native/icons/mic';
import Underline from 'lucide-react-native/icons/underline';
import { useMemo, useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { Loaded } from '../../components/molecules/Loaded';
import { NoMatches } from '../../components/molecules/NoMatches';
import { RadioRow } from '../../components/molecules/RadioRow';
import { SearchField } from '../../components/molecules/SearchField';
import { ListScreen } from '../../components/organisms/ListScreen';
import { pinnedFirst, type Reciter } from '../../features/audio/catalogue';
import { catalogueSearch } from '../../features/audio/catalogueSearch';
import { useLocale } from '../../hooks/useLocale';
import { useReciters } from '../../hooks/useReciters';
import { reciterName } from '../../i18n/labels/playingTitles';
import { saveSettings, useSettings } from '../../store/settingsStore';
import { VoiceHero } from './library/ShelfHeroes';

function ReciterChoice({ reciter, isChosen }: { reciter: Reciter; isChosen: boolean }) {
  const locale = useLocale();
  return (
    <RadioRow
      isChosen={isChosen}
      waitsForPress={false}
      title={reciterName(locale, reciter)}
      icon={Mic}
      onPress={() => saveSettings({ reciterId: reciter.id })}
    >
      {!!reciter.timings && (
        <Row gap="xs">
          <Icon icon={Underline} ink="accent" size={14} />
          <AppText variant="caption" ink="accent">
            {locale.t('audio.wordByWord')}
          </AppText>
        </Row>
      )}
    </RadioRow>
  );
}

/** It stays open after a choice, so that voices can be compared on the verse that is playing. */
export function RecitersScreen() {
  const locale = useLocale();
  const { t } = locale;
  const [typed, setTyped] = useState('');
  const [first] = useState(useSettings.getState().reciterId);
  const { query, chosen } = useReciters();
  const search = useMemo(
    () =>
      catalogueSearch(pinnedFirst(query.data ?? [], [first]), reciter => [
        { ...reciter.name, [locale.language]: reciterName(locale, reciter) },
      ]),
    [query.data, first, locale],
  );

  return (
    <ListScreen
      role="radiogroup"
      title={t('audio.reciters')}
      items={search(typed)}
      keyOf={({ id }) => id}
      renderItem={reciter => <ReciterChoice reciter={reciter} isChosen={reciter === chosen} />}
      empty={<Loaded query={query}>{() => <NoMatches />}</Loaded>}
    >
      {chosen && <VoiceHero reciter={chosen} />}
      <SearchField
        label={t('audio.findReciter')}
        value={typed}
        onChangeText={setTyped}
        hint={t('audio.recitersNote')}
      />
    </ListScreen>
  );
}
