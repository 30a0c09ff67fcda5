import { recordingScheduler } from './recordingScheduler';

export const alertsServices = () => ({ scheduler: recordingScheduler() });
