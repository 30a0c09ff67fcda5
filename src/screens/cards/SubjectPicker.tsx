import HandHeart from 'lucide-react-native/icons/hand-heart';
import Library from 'lucide-react-native/icons/library';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { Chips } from '../../components/molecules/Choices';
import { Loaded } from '../../components/molecules/Loaded';
import { Section } from '../../components/molecules/Section';
import { ChoiceRow } from '../../components/organisms/ChoiceRow';
import { VersePicker } from '../../components/organisms/quran/VersePicker';
import { FIRST_SUBJECTS, GREETINGS, type Subject } from '../../features/cards';
import type { VerseRef } from '../../features/quran';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { useDivineNames } from '../../hooks/useTexts';
import { loadTextGroups } from '../../services/content/cards';

type Choice<T> = { value: T; onChange: (value: T) => void };

/** While the typed ayah is not one of the surah's, the card keeps the last that was. */
function Verse({ value, onChange }: Choice<VerseRef>) {
  const [isValid, setValid] = useState(true);
  function change(verse: VerseRef | null) {
    setValid(verse !== null);
    if (verse) onChange(verse);
  }
  return <VersePicker value={isValid ? value : null} onChange={change} />;
}

function Text({ value, onChange }: Choice<string>) {
  const { t, language } = useLocale();
  const [opened, setOpened] = useState(0);
  return (
    <Loaded query={useContent(['text groups'], loadTextGroups)}>
      {groups => {
        const holdsIt = groups.map(group => group.texts.some(text => text.id === value));
        const shown = holdsIt[opened] ? opened : Math.max(0, holdsIt.indexOf(true));
        return (
          <>
            <ChoiceRow
              tone="card"
              icon={Library}
              label={t('cards.collection')}
              options={groups.map(({ title }, at) => ({ value: at, label: title[language] }))}
              value={shown}
              onChange={at => {
                setOpened(at);
                if (!holdsIt[at]) onChange(groups[at]!.texts[0]!.id);
              }}
            />
            <ChoiceRow
              tone="card"
              icon={HandHeart}
              label={t('cards.wording')}
              options={groups[shown]!.texts.map(({ id, title }) => ({
                value: id,
                label: title[language],
              }))}
              value={value}
              onChange={onChange}
            />
          </>
        );
      }}
    </Loaded>
  );
}

function Name(choice: Choice<number>) {
  const { t, language, isRtl } = useLocale();
  return (
    <Loaded query={useDivineNames()}>
      {({ names }) => (
        <ChoiceRow
          {...choice}
          tone="card"
          icon={Sparkles}
          label={t('cards.name')}
          options={names.map(name => ({
            value: name.number,
            label: isRtl ? name.arabic : name.transliteration,
            hint: name.meaning[language],
          }))}
        />
      )}
    </Loaded>
  );
}

export function SubjectPicker({ value: { kind, id }, onChange }: Choice<Subject>) {
  const { t } = useLocale();
  const present = FIRST_SUBJECTS.findIndex(first => first.kind === kind);
  return (
    <>
      <Chips
        label={t('cards.kind')}
        options={FIRST_SUBJECTS.map((first, value) => ({
          value,
          label: t(`cards.kinds.${first.kind}`),
        }))}
        value={present}
        onChange={at => at !== present && onChange(FIRST_SUBJECTS[at]!)}
      />
      {kind === 'verse' && <Verse value={id} onChange={to => onChange({ kind, id: to })} />}
      {kind === 'text' && <Text value={id} onChange={to => onChange({ kind, id: to })} />}
      {kind === 'name' && <Name value={id} onChange={to => onChange({ kind, id: to })} />}
      {kind === 'greeting' && (
        <Section title={t('cards.occasion')}>
          <Chips
            label={t('cards.occasion')}
            options={GREETINGS.map(value => ({ value, label: t(`cards.greetings.${value}`) }))}
            value={id}
            onChange={to => onChange({ kind, id: to })}
          />
        </Section>
      )}
    </>
  );
}
