import { loadQuranText } from '../services/content/quranText';
import { loadAzkarSets, loadDivineNames, loadDuas } from '../services/content/texts';
import { useContent } from './useContent';

export const useAzkarSets = () => useContent(['azkar'], loadAzkarSets);

export const useDuas = () => useContent(['duas'], loadDuas);

export const useDivineNames = () => useContent(['names'], loadDivineNames);

export const useQuranText = () => useContent(['quran'], loadQuranText);
