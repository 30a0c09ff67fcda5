import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Button } from '../../components/atoms/Button';
import { Column, Row } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { TextField } from '../../components/atoms/TextField';
import { DUA_LIMITS, peopleProblem, withNames } from '../../features/dhikr/personalDua';
import { useLocale } from '../../hooks/useLocale';

/** `typed` is what stands in the field. It is stored as a name even if Add is never pressed. */
type People = { people: string[]; typed: string };

type Props = People & { onChange: (changes: Partial<People>) => void };

export function PeopleField({ people, typed, onChange }: Props) {
  const { t } = useLocale();
  const all = withNames(people, typed);
  const problem = peopleProblem(all);
  const add = () => !problem && onChange({ people: all, typed: '' });
  return (
    <Column gap="md">
      <TextField
        label={t('dhikr.mine.people')}
        hint={t('dhikr.mine.peopleHint')}
        error={problem && t(`dhikr.mine.limits.${problem}`, { most: DUA_LIMITS[problem] })}
        value={typed}
        onChangeText={text => onChange({ typed: text })}
        onSubmitEditing={add}
        blurOnSubmit={false}
        autoCapitalize="words"
        autoCorrect={false}
        trailing={
          <IconButton
            icon={Plus}
            label={t('dhikr.mine.addName')}
            disabled={!typed.trim()}
            onPress={add}
          />
        }
      />
      {people.length > 0 && (
        <Row wrap gap="sm">
          {people.map(name => (
            <Button
              key={name}
              compact
              kind="soft"
              icon={X}
              title={name}
              label={t('dhikr.remove', { name })}
              onPress={() => onChange({ people: people.filter(other => other !== name) })}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
