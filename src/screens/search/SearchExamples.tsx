import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Flex';
import { Grid } from '../../components/molecules/Grid';
import { Section } from '../../components/molecules/Section';
import { useLocale } from '../../hooks/useLocale';

const KINDS = ['words', 'names', 'numbers'] as const;

export function SearchExamples({ onChoose }: { onChoose: (query: string) => void }) {
  const { t, format } = useLocale();
  return (
    <Grid wide={3} gap="xl">
      {KINDS.map(kind => (
        <Section key={kind} title={t(`search.kinds.${kind}`)}>
          <Row wrap gap="sm">
            {format
              .digits(t(`search.examples.${kind}`))
              .split('|')
              .map(example => (
                <Button
                  key={example}
                  compact
                  kind="soft"
                  title={example}
                  onPress={() => onChoose(example)}
                />
              ))}
          </Row>
        </Section>
      ))}
    </Grid>
  );
}
