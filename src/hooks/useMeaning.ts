import { tafsirToShow } from '../features/reader/tafsir';
import { loadTranslation } from '../services/content/quranText';
import { bundledTafsirs, loadTafsir } from '../services/content/tafsir';
import { useSetting } from '../store/settingsStore';
import { useContent } from './useContent';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

export function useShowsTranslation(): boolean {
  const { language } = useLocale();
  return useSetting('translationShown') ?? language === 'en';
}

export function useTranslated(enabled = true) {
  const edition = useSetting('translationEdition');
  return useContent(['translation', edition], content => loadTranslation(content, edition), {
    enabled,
  });
}

export function useTafsirEdition() {
  const bundled = bundledTafsirs(useServices().content);
  return {
    bundled,
    edition: tafsirToShow(bundled, useSetting('tafsirEdition'), useLocale().language),
  };
}

export function useTafsir(enabled = true) {
  const { edition } = useTafsirEdition();
  const query = useContent(['tafsir', edition], content => loadTafsir(content, edition), {
    enabled,
  });
  return { edition, query };
}

/** Opens the packs that verse mode shows alongside the script, so that rows are laid out once. */
export function useIsMeaningLoading(): boolean {
  const translation = useTranslated(useShowsTranslation());
  const tafsir = useTafsir(useSetting('tafsirShown')).query;
  return translation.isLoading || tafsir.isLoading;
}
