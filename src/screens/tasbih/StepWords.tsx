import Info from 'lucide-react-native/icons/info';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Flex';
import { RemembranceNotes } from '../../components/organisms/dhikr/RemembranceNotes';
import { RemembranceWords } from '../../components/organisms/dhikr/RemembranceWords';
import { shareableText } from '../../components/organisms/dhikr/TextActions';
import { TextSheet } from '../../components/organisms/dhikr/TextSheet';
import { beadAt, tapsOn, type Program } from '../../features/dhikr/tasbih';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { useSettings } from '../../store/settingsStore';
import { scriptOf } from '../../utils/text';

/** What is being said now. It renders again when the step changes, and not at each tap. */
export function StepWords({ program }: { program: Program }) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const at = useSettings(
    ({ tasbihTallies }) => beadAt(program, tapsOn(today, tasbihTallies, program)).stepIndex,
  );
  const sheet = useSheet();
  const { steps, guide } = program;
  const { phrase, text } = steps[at]!;

  return (
    <Column testID="tasbih-step">
      {steps.length > 1 && (
        <AppText variant="overline" ink="accent" align="center">
          {t('dhikr.tasbih.stepOf', { step: at + 1, total: steps.length })}
        </AppText>
      )}
      {text && guide ? (
        <>
          <RemembranceWords text={text} />
          <Button
            compact
            kind="plain"
            icon={Info}
            title={t('dhikr.tasbih.about')}
            onPress={sheet.show}
          />
          <TextSheet sheet={sheet} title={program.name} {...shareableText(locale, text)}>
            <RemembranceWords text={text} />
            <RemembranceNotes
              text={{
                ...text,
                virtue: guide.virtue,
                evidence: [...text.evidence, ...guide.evidence],
              }}
            />
          </TextSheet>
        </>
      ) : (
        <AppText
          variant={scriptOf(phrase) === 'ar' ? 'scripture' : 'section'}
          ink="heading"
          align="center"
          language="auto"
        >
          {phrase}
        </AppText>
      )}
    </Column>
  );
}
