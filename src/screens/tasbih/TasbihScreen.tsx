import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column, Row } from '../../components/atoms/Flex';
import { Loaded } from '../../components/molecules/Loaded';
import { BadLink } from '../../components/organisms/BadLink';
import { HapticsSwitch } from '../../components/organisms/dhikr/HapticsSwitch';
import { Screen } from '../../components/organisms/Screen';
import { FREE_COUNT, type Program } from '../../features/dhikr/tasbih';
import { useLocale } from '../../hooks/useLocale';
import { useParams, useSetParams } from '../../hooks/useParams';
import { usePrograms } from '../../hooks/usePrograms';
import { useNowPlaying } from '../../store/audio/nowPlayingStore';
import { openPath } from '../../store/navigator';
import { saveSettings, useSetting } from '../../store/settingsStore';
import { SPACE, TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { clamp } from '../../utils/numbers';
import { BeadCounter } from './BeadCounter';
import { FreeGoal } from './FreeGoal';
import { StepWords } from './StepWords';

/** The height that the rest of the screen needs, with the words beside the orb or above it. */
const AROUND_ORB = { beside: 260, stacked: 570 };
const LEAST_ROOMY_HEIGHT = 640;

function ProgramPanel({ program, wordsFirst }: { program: Program; wordsFirst: boolean }) {
  const { t } = useLocale();
  return (
    <Column gap="md" style={wordsFirst && { flexDirection: 'column-reverse' }}>
      <Button
        compact
        kind="soft"
        icon={ChevronsUpDown}
        title={program.name}
        label={t('dhikr.tasbih.change', { name: program.name })}
        onPress={() => openPath('/tasbih/programs')}
        style={{ alignSelf: 'center' }}
      />
      {program.id === FREE_COUNT ? <FreeGoal /> : <StepWords program={program} />}
    </Column>
  );
}

export function TasbihScreen() {
  const { t } = useLocale();
  const { width, height } = useWindowDimensions();
  const isSideBySide = useTheme().isWide || width > height;
  const room = isSideBySide
    ? Math.min(height - AROUND_ORB.beside, width / 3.2)
    : Math.min(height - AROUND_ORB.stacked, width - 2 * (TARGET + SPACE.xl));
  const isShort = !isSideBySide && height < LEAST_ROOMY_HEIGHT;
  // Between the orb and a player bar, a short window would have no room left for the words.
  const scrollsWhole = useNowPlaying(({ playing }) => isShort && !!playing);
  const orbSize = clamp(Math.round(room), 136, 360);
  const { program: linked } = useParams();
  const setParams = useSetParams();
  const lastUsed = useSetting('tasbihProgram');
  const programs = usePrograms();

  const name = t('dhikr.tasbih.free');
  const free = { id: FREE_COUNT, name, steps: [{ phrase: name, count: useSetting('tasbihGoal') }] };
  const asked = programs.data?.concat(free).find(({ id }) => id === (linked ?? lastUsed));
  const program = asked ?? programs.data?.[0];
  const isKnown = asked !== undefined;

  useEffect(() => {
    if (!linked || !isKnown) return;
    void saveSettings({ tasbihProgram: linked });
    setParams({ program: undefined });
  }, [linked, isKnown, setParams]);

  if (linked && program && !isKnown) return <BadLink reason={t('dhikr.tasbih.unknown')} />;

  // On a phone the orb is in the footer, so that longer words never move it from under the thumb.
  const counter = program && <BeadCounter key={program.id} program={program} size={orbSize} />;
  const panel = (
    <Loaded query={programs}>
      {() => <ProgramPanel program={program!} wordsFirst={isShort} />}
    </Loaded>
  );
  return (
    <Screen
      title={t('worship.tools.tasbih.title')}
      actions={<HapticsSwitch />}
      footer={!isSideBySide && !scrollsWhole && counter}
    >
      {isSideBySide ? (
        <Row gap="xxl" align="stretch">
          <Card radius="hero" style={{ flex: 1, justifyContent: 'center' }}>
            {panel}
          </Card>
          {counter}
        </Row>
      ) : (
        panel
      )}
      {scrollsWhole && counter}
    </Screen>
  );
}
