import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { DialogHost } from '../components/organisms/DialogHost';
import { useHasPainted } from '../hooks/useAfterFrame';
import { useServices } from '../hooks/useServices';
import { AppNavigation } from '../navigation/AppNavigation';
import { queryClientFor } from './queryClient';
import { startLaterTasks } from './tasks';

type Props = { onPainted: () => void };

/** A component of its own, so that its second render draws no navigator again. */
function AfterFirstFrame({ onPainted }: Props) {
  const services = useServices();
  const hasPainted = useHasPainted();
  useEffect(() => {
    if (!hasPainted) return;
    onPainted();
    return startLaterTasks(services);
  }, [hasPainted, onPainted, services]);
  return hasPainted && <DialogHost />;
}

export function Running({ onPainted }: Props) {
  const services = useServices();
  const [queries] = useState(() => queryClientFor(services.database));
  useEffect(() => () => void setTimeout(() => queries.clear()), [queries]);
  return (
    <QueryClientProvider client={queries}>
      <AppNavigation />
      <AfterFirstFrame onPainted={onPainted} />
    </QueryClientProvider>
  );
}
