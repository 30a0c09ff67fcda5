import BookOpen from 'lucide-react-native/icons/book-open';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column, Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { Touch } from '../../components/atoms/Touch';
import { RemembranceWords } from '../../components/organisms/dhikr/RemembranceWords';
import { SourceNote } from '../../components/organisms/dhikr/SourceNote';
import type { Claim, Proof } from '../../features/learn';
import { useLocale } from '../../hooks/useLocale';
import { SPACE } from '../../theme/metrics';
import { useSurface } from '../../theme/useTheme';
import { proofLabel } from './proofLabel';

function SourceLink({ proof, onPress }: { proof: Proof; onPress: () => void }) {
  const locale = useLocale();
  const source = proofLabel(locale, proof);
  return (
    <Touch
      label={locale.t('learn.source.label', { source })}
      style={{ justifyContent: 'center', maxWidth: '100%' }}
      onPress={onPress}
    >
      <Row gap="xs">
        <Icon icon={'arabic' in proof ? ScrollText : BookOpen} ink="accent" size={16} />
        <AppText variant="caption" ink="accent" style={{ textDecorationLine: 'underline' }}>
          {source}
        </AppText>
      </Row>
    </Touch>
  );
}

type Props = {
  claim: Claim;
  /** Its number among the lesson's steps, if it is one. */
  step: number;
  onSource: (proof: Proof) => void;
};

export function ClaimCard({ claim, step, onSource }: Props) {
  const { t, language } = useLocale();
  const tone = claim.kind === 'difference' ? 'gold' : 'card';
  const { inset } = useSurface(tone);

  return (
    <Card tone={tone} padding="lg" testID="claim">
      <Column gap="xs">
        {claim.kind !== 'point' && (
          <AppText variant="overline" ink="accent" role="heading" aria-level={2}>
            {claim.kind === 'step' ? t('learn.step', { at: step }) : t('learn.difference')}
          </AppText>
        )}
        <AppText>{claim.text[language]}</AppText>
      </Column>
      {claim.recite.map(words => (
        <Card key={words.arabic} tone={inset} radius="field" padding="lg" gap="sm">
          <RemembranceWords text={words} />
          <SourceNote sources={[words.source]} align="center" />
        </Card>
      ))}
      <Row wrap gap="none" style={{ columnGap: SPACE.lg, marginVertical: -SPACE.sm }}>
        {claim.sources.map((proof, at) => (
          <SourceLink key={at} proof={proof} onPress={() => onSource(proof)} />
        ))}
      </Row>
    </Card>
  );
}
