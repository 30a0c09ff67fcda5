import { KHATMAS } from '../services/database/tables';
import { readActiveKhatma } from '../services/records/khatmaRecords';
import { useRecords } from './useRecords';

export const useActiveKhatma = () => useRecords(['activeKhatma'], [KHATMAS], readActiveKhatma);
