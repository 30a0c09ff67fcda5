import { loadCities } from '../services/content/cities';
import { useContent } from './useContent';

export const useCities = () => useContent(['cities'], loadCities);
