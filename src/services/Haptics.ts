export type HapticEffect = 'selection' | 'impact' | 'success';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}
