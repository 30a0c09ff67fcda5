import List from 'lucide-react-native/icons/list';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Tag } from '../../components/atoms/Tag';
import { HapticsSwitch } from '../../components/organisms/dhikr/HapticsSwitch';
import { RemembranceNotes } from '../../components/organisms/dhikr/RemembranceNotes';
import { RemembranceWords } from '../../components/organisms/dhikr/RemembranceWords';
import { shareableText, TextActions } from '../../components/organisms/dhikr/TextActions';
import { ReadingPanes } from '../../components/organisms/ReadingPanes';
import { ScreenFrame, usePageColumn } from '../../components/organisms/ScreenFrame';
import { Sheet } from '../../components/organisms/Sheet';
import { shownDhikr, textsSaid } from '../../features/dhikr/azkarSession';
import type { Dhikr } from '../../features/texts';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { useTheme } from '../../theme/useTheme';
import { SessionCounter } from './SessionCounter';
import { SessionOutline } from './SessionOutline';
import type { SessionProps } from './useSessionControls';

const DhikrCard = memo(function DhikrCard({ dhikr }: { dhikr: Dhikr }) {
  const locale = useLocale();
  return (
    <Card testID={`dhikr-${dhikr.id}`} radius="hero" gap="lg">
      <Row wrap gap="sm" justify="space-between">
        <AppText variant="subtitle" ink="heading" role="heading" aria-level={2}>
          {dhikr.title[locale.language]}
        </AppText>
        <Tag tone="gold" text={locale.t('common.times', { count: dhikr.count })} />
      </Row>
      <RemembranceWords text={dhikr} />
      <RemembranceNotes text={dhikr} />
      <TextActions {...shareableText(locale, dhikr)} />
    </Card>
  );
});

export function SessionReader(props: SessionProps) {
  const { set, session, controls } = props;
  const { t, language } = useLocale();
  const { isWide } = useTheme();
  const sheet = useSheet();
  const dhikr = shownDhikr(set, session);
  const total = set.items.length;
  const done = textsSaid(set, session);
  useKeepAwake();

  function choose(chosen: Dhikr) {
    sheet.close();
    void controls.show(chosen);
  }
  const outline = { set, session, onChoose: choose };

  return (
    <ScreenFrame
      title={set.title[language]}
      caption={t('dhikr.azkar.position', { at: set.items.indexOf(dhikr) + 1, total })}
      actions={
        <>
          <HapticsSwitch />
          {!isWide && (
            <IconButton icon={List} label={t('dhikr.azkar.outline')} onPress={sheet.show} />
          )}
        </>
      }
    >
      <View style={usePageColumn()}>
        <ProgressBar
          fraction={done / total}
          label={t('dhikr.doneOf', { done, total })}
          height={6}
        />
      </View>
      <ReadingPanes
        textId={dhikr.id}
        index={<SessionOutline {...outline} isBeside />}
        controls={<SessionCounter {...props} />}
      >
        <DhikrCard dhikr={dhikr} />
      </ReadingPanes>
      <Sheet {...sheet.props} title={set.title[language]} caption={set.timing[language]}>
        <SessionOutline {...outline} />
      </Sheet>
    </ScreenFrame>
  );
}
