import { fixedTimesSource } from '../../dev/standIns/prayerTimes';

export const prayerServices = () => ({ prayerTimes: fixedTimesSource(() => 'fixed times') });
