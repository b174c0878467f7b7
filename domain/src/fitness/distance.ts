import type { Fields } from '../records/registry';

export type Unit = Fields<'family'>['unit'];

const KM_IN: Record<Unit, number> = { km: 1, mi: 1.609344 };

/** Kept to the millimeter, so that it reads back as it was typed. */
export function toKm(distance: number, unit: Unit): number {
  return Number((distance * KM_IN[unit]).toFixed(6));
}

/** For showing only. Storing this back would make the distance drift. */
export function fromKm(km: number, unit: Unit): number {
  return Number((km / KM_IN[unit]).toFixed(2));
}

/** "3.1 mi" */
export function formatDistance(km: number, unit: Unit): string {
  return `${fromKm(km, unit)} ${unit}`;
}
