import type { Unit } from '@cleatbook/domain/fitness/distance';
import { useFamily } from '@/features/records/use-records';

export function useUnit(): Unit {
  return useFamily()?.unit ?? 'km';
}
