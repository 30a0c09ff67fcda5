import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Flex';
import { Tag } from '../../components/atoms/Tag';
import { Grid } from '../../components/molecules/Grid';
import { Loaded } from '../../components/molecules/Loaded';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { loadCredits } from '../../services/content/credits';

/** Tanzil's terms ask for this link. */
const TANZIL = 'tanzil.net/trans';

export function Credits() {
  const { t, language } = useLocale();
  return (
    <Loaded query={useContent(['credits'], loadCredits)}>
      {credits => (
        <>
          <Grid>
            {credits.map(({ what, credit, terms, unconfirmed }) => (
              <Card key={what.en} tone="panel" padding="lg" gap="xs" style={{ flexGrow: 1 }}>
                <Row justify="space-between" gap="xs" wrap>
                  <AppText variant="strong" ink="heading">
                    {what[language]}
                  </AppText>
                  {unconfirmed && <Tag tone="gold" text={t('about.unconfirmed')} />}
                </Row>
                <AppText variant="small">{credit[language]}</AppText>
                <AppText variant="small" ink="accent">
                  {terms[language]}
                </AppText>
              </Card>
            ))}
          </Grid>
          <Button
            compact
            kind="plain"
            icon={ExternalLink}
            title={TANZIL}
            onPress={() => Linking.openURL(`https://${TANZIL}`)}
          />
        </>
      )}
    </Loaded>
  );
}
