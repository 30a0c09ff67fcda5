import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Button } from '../../components/atoms/Button';
import { Column, Row } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { TextField } from '../../components/atoms/TextField';
import type { Draft } from '../../features/reflections/draft';
import { suggestedThemes, withThemes } from '../../features/reflections/themes';
import { useLocale } from '../../hooks/useLocale';

type Props = {
  draft: Draft;
  /** The themes in use, the commonest first. */
  known: string[];
  error: string | null;
  onChange: (changes: Partial<Draft>) => void;
};

export function ThemeField({ draft: { themes, typedTheme }, known, error, onChange }: Props) {
  const { t } = useLocale();
  const offered = [...known, ...t('reflections.editor.starterThemes').split('|')];
  const add = (typed: string) =>
    onChange({ themes: withThemes(themes, typed, known), typedTheme: '' });
  const addTyped = () => !error && add(typedTheme);

  return (
    <Column gap="md">
      <TextField
        label={t('reflections.editor.themes')}
        placeholder={t('reflections.editor.themeHint')}
        value={typedTheme}
        onChangeText={typed => onChange({ typedTheme: typed })}
        onSubmitEditing={addTyped}
        blurOnSubmit={false}
        enterKeyHint="done"
        error={error}
        trailing={
          !!typedTheme && (
            <IconButton icon={Plus} label={t('common.add')} disabled={!!error} onPress={addTyped} />
          )
        }
      />
      <Row wrap gap="sm">
        {themes.map(theme => (
          <Button
            key={theme}
            compact
            icon={X}
            title={theme}
            label={t('reflections.editor.removeTheme', { theme })}
            onPress={() => onChange({ themes: themes.filter(other => other !== theme) })}
          />
        ))}
        {suggestedThemes(offered, themes, typedTheme).map(theme => (
          <Button
            key={theme}
            compact
            kind="soft"
            icon={Plus}
            title={theme}
            label={t('reflections.editor.addTheme', { theme })}
            onPress={() => add(theme)}
          />
        ))}
      </Row>
    </Column>
  );
}
