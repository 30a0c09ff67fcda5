import Check from 'lucide-react-native/icons/check';
import { Column } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { RadioRow } from '../../components/molecules/RadioRow';
import { isSaid, shownDhikr } from '../../features/dhikr/azkarSession';
import type { Dhikr } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';
import type { SessionProps } from './useSessionControls';

type Props = Omit<SessionProps, 'controls'> & { onChoose: (dhikr: Dhikr) => void };

/** Every text of a session, and whether it has been said. */
export function SessionOutline({ set, session, onChoose }: Props) {
  const { t, language } = useLocale();
  const shown = shownDhikr(set, session);
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('dhikr.azkar.outline')}>
      {set.items.map(dhikr => (
        <RadioRow
          key={dhikr.id}
          isChosen={dhikr === shown}
          title={dhikr.title[language]}
          value={
            isSaid(session, dhikr) ? t('common.done') : t('common.times', { count: dhikr.count })
          }
          trailing={isSaid(session, dhikr) && <Icon icon={Check} ink="accent" size={18} />}
          onPress={() => onChoose(dhikr)}
        />
      ))}
    </Column>
  );
}
