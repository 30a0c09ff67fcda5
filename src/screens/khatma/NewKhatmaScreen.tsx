import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Loaded } from '../../components/molecules/Loaded';
import { Screen } from '../../components/organisms/Screen';
import type { KhatmaPlan } from '../../features/khatma/khatma';
import { beginKhatma } from '../../features/khatma/progress';
import { useActiveKhatma } from '../../hooks/useActiveKhatma';
import { useLocale } from '../../hooks/useLocale';
import { useWrite } from '../../hooks/useRecords';
import { useReturnTo } from '../../hooks/useReturnTo';
import { storeKhatma } from '../../services/records/khatmaRecords';
import { showToast } from '../../store/toastStore';
import { PlanForm } from './PlanForm';

export function NewKhatmaScreen() {
  const { t } = useLocale();
  const write = useWrite();
  const showKhatma = useReturnTo('/khatma');
  const [id] = useState(() => uuid());

  async function start(plan: KhatmaPlan) {
    if (!(await write(records => storeKhatma(records, beginKhatma(id, plan))))) return;
    showToast(t('khatma.form.started'));
    showKhatma();
  }
  return (
    <Screen title={t('khatma.form.title')}>
      <Loaded query={useActiveKhatma()}>
        {active =>
          active && active.id !== id ? (
            <EmptyState
              icon={BookOpenCheck}
              title={t('khatma.busy.title')}
              message={t('khatma.busy.message')}
              action={{ title: t('khatma.busy.action'), onPress: showKhatma }}
            />
          ) : (
            <PlanForm onStart={start} />
          )
        }
      </Loaded>
    </Screen>
  );
}
