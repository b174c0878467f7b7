import type { Unit } from '@cleatbook/domain/fitness/distance';
import { useFamily } from './records';

export function useUnit(): Unit {
  return useFamily()?.unit ?? 'km';
}
