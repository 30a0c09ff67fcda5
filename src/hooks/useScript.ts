import { loadScript } from '../services/content/script';
import { useContent } from './useContent';

export const useScript = () => useContent(['script'], loadScript);
