import { loadAzkarSets, loadDuas } from '../services/content/texts';
import { useContent } from './useContent';

export const useAzkarSets = () => useContent(['azkar'], loadAzkarSets);

export const useDuas = () => useContent(['duas'], loadDuas);
