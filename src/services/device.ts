import type { Settings } from '../features/settings';

/** Light for a bead or a small choice, strong for a target reached, success for a deed done. */
export type HapticGrade = 'light' | 'strong' | 'success';

export interface Haptics {
  pulse(grade: HapticGrade): void;
}

export interface Device {
  /** What the system is set to, which a new user starts with. */
  preferences(): Pick<Settings, 'language' | 'hourCycle'>;
  /** Makes what the system draws, such as scroll bars and sheets, match the app. */
  follow(settings: Pick<Settings, 'language' | 'theme'>): void;
  /** Has a screen reader say what a sighted user sees change. */
  announce(text: string): void;
  copy(text: string): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  hideSplash(): void;
  restart(): void;
}
