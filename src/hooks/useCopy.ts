import { showToast } from '../store/toastStore';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

/** Gives a function that copies a text and says whether it did. */
export function useCopy() {
  const { device } = useServices();
  const { t } = useLocale();
  return (text: string) =>
    device.copy(text).then(
      () => showToast(t('common.copied')),
      () => showToast(t('common.copyFailed')),
    );
}
