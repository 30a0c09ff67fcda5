import Check from 'lucide-react-native/icons/check';
import { Column } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { RadioRow } from '../../components/molecules/RadioRow';
import { TextIndex } from '../../components/organisms/TextIndex';
import { isSaid, shownDhikr } from '../../features/dhikr/azkarSession';
import type { Dhikr } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';
import type { SessionProps } from './useSessionControls';

type Props = Omit<SessionProps, 'controls'> & {
  onChoose: (dhikr: Dhikr) => void;
  /** Beside the text it scrolls by itself. In a sheet it does not. */
  isBeside?: boolean;
};

/** Every text of a session, and whether it has been said. */
export function SessionOutline({ set, session, onChoose, isBeside }: Props) {
  const { t, language } = useLocale();
  const current = set.items.indexOf(shownDhikr(set, session));
  const label = t('dhikr.azkar.outline');
  const rowOf = (dhikr: Dhikr) => ({
    title: dhikr.title[language],
    value: isSaid(session, dhikr) ? t('common.done') : t('common.times', { count: dhikr.count }),
    trailing: isSaid(session, dhikr) && <Icon icon={Check} ink="accent" size={18} />,
    onPress: () => onChoose(dhikr),
  });

  if (isBeside) return <TextIndex texts={set.items} {...{ label, current, rowOf }} />;
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {set.items.map((dhikr, index) => (
        <RadioRow key={dhikr.id} isChosen={index === current} {...rowOf(dhikr)} />
      ))}
    </Column>
  );
}
