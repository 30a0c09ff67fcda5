import type { CityTable } from '../../features/place/cityTable';
import { packReader } from './contentSource';

export const loadCities = packReader<CityTable>('cities');
