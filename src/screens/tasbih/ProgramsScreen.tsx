import { StackActions, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { Grid } from '../../components/molecules/Grid';
import type { ListRowProps } from '../../components/molecules/ListRow';
import { Loaded } from '../../components/molecules/Loaded';
import { RadioRow } from '../../components/molecules/RadioRow';
import { Section } from '../../components/molecules/Section';
import { Screen } from '../../components/organisms/Screen';
import { FREE_COUNT, type Program } from '../../features/dhikr/tasbih';
import { withQuery } from '../../features/links';
import { useLocale } from '../../hooks/useLocale';
import { usePrograms } from '../../hooks/usePrograms';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { programSummary } from '../../i18n/labels/programSummary';
import { useDeleteProgram } from './useDeleteProgram';

function ProgramRow({ programId, ...row }: ListRowProps & { programId: string }) {
  const navigation = useNavigation();
  const isInUse = useSetting('tasbihProgram') === programId;
  return (
    <RadioRow
      {...row}
      isChosen={isInUse}
      onPress={() => navigation.dispatch(StackActions.popTo('/tasbih', { program: programId }))}
    />
  );
}

export function ProgramsScreen() {
  const locale = useLocale();
  const { t } = locale;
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
          ink="error"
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
      />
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
          <>
            <Section title={t('dhikr.tasbih.own')}>
              <Grid>
                <ProgramRow
                  programId={FREE_COUNT}
                  title={t('dhikr.tasbih.free')}
                  hint={t('dhikr.tasbih.freeHint')}
                />
                {programs.filter(({ guide }) => !guide).map(rowOf)}
              </Grid>
            </Section>
            <Section title={t('dhikr.tasbih.guided')}>
              <Grid>{programs.filter(({ guide }) => guide).map(rowOf)}</Grid>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
