import { StackActions, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Disc } from '../../components/atoms/Disc';
import { Column } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { Grid } from '../../components/molecules/Grid';
import type { ListRowProps } from '../../components/molecules/ListRow';
import { Loaded } from '../../components/molecules/Loaded';
import { RadioRow } from '../../components/molecules/RadioRow';
import { Section } from '../../components/molecules/Section';
import { Screen } from '../../components/organisms/Screen';
import { FREE_COUNT, roundLength, type Program } from '../../features/dhikr/tasbih';
import { withQuery } from '../../features/links';
import { useLocale } from '../../hooks/useLocale';
import { usePrograms } from '../../hooks/usePrograms';
import { programSummary } from '../../i18n/labels/programSummary';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { useTheme } from '../../theme/useTheme';
import { useDeleteProgram } from './useDeleteProgram';

type RowProps = ListRowProps & { programId: string; beads: number };

function ProgramRow({ programId, beads, ...row }: RowProps) {
  const { format } = useLocale();
  const { isCramped } = useTheme();
  const navigation = useNavigation();
  const isInUse = useSetting('tasbihProgram') === programId;
  return (
    <RadioRow
      {...row}
      isChosen={isInUse}
      leading={
        !isCramped && (
          <Disc size={48} tone={isInUse ? 'bright' : 'gold'}>
            <AppText aria-hidden variant="cellFigure" ink="heading">
              {format.digits(beads)}
            </AppText>
          </Disc>
        )
      }
      onPress={() => navigation.dispatch(StackActions.popTo('/tasbih', { program: programId }))}
    />
  );
}

export function ProgramsScreen() {
  const locale = useLocale();
  const { t } = locale;
  const freeGoal = useSetting('tasbihGoal');
  const deleteProgram = useDeleteProgram();

  function rowOf(program: Program) {
    const { id, name, guide } = program;
    const actions = !guide && (
      <>
        <IconButton
          icon={Pencil}
          label={t('dhikr.edit', { name })}
          onPress={() => openPath(withQuery('/tasbih/builder', { id }))}
        />
        <IconButton
          icon={Trash}
          ink="muted"
          label={t('dhikr.delete', { name })}
          onPress={() => deleteProgram(program)}
        />
      </>
    );
    return (
      <ProgramRow
        key={id}
        programId={id}
        title={name}
        hint={programSummary(locale, program)}
        actions={actions}
        beads={roundLength(program)}
      >
        {program.steps.length > 1 && (
          <AppText
            variant="caption"
            ink="accent"
            language="auto"
            numberOfLines={program.guide ? undefined : 2}
          >
            {program.steps.map(({ phrase }) => phrase).join(t('common.separator'))}
          </AppText>
        )}
      </ProgramRow>
    );
  }

  return (
    <Screen
      title={t('dhikr.tasbih.programs')}
      footer={
        <Button
          icon={Plus}
          title={t('dhikr.builder.new')}
          onPress={() => openPath('/tasbih/builder')}
        />
      }
    >
      <Loaded query={usePrograms()}>
        {programs => (
          <Column gap="xl" role="radiogroup" aria-label={t('dhikr.tasbih.programs')}>
            <Section title={t('dhikr.tasbih.own')}>
              <Grid>
                <ProgramRow
                  programId={FREE_COUNT}
                  beads={freeGoal}
                  title={t('dhikr.tasbih.free')}
                  hint={t('dhikr.tasbih.freeHint')}
                />
                {programs.filter(({ guide }) => !guide).map(rowOf)}
              </Grid>
            </Section>
            <Section title={t('dhikr.tasbih.guided')}>
              <Grid>{programs.filter(({ guide }) => guide).map(rowOf)}</Grid>
            </Section>
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}
