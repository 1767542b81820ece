import type { Schemas } from '../../../shared/api/types';

export interface Machine {
  machineType: string;
  machineTypeTranslations: Schemas['Translations'];
  regNo: string;
  operatorUserId: string;
}

/** Ignores spacing, letter case and character width in `regNo`, as the server does. */
export function getMachineKey({
  machineType,
  regNo,
}: Pick<Machine, 'machineType' | 'regNo'>): string {
  return `${machineType}|${regNo.normalize('NFKC').replace(/\s/g, '').toUpperCase()}`;
}

export function findByMachine<Item extends Machine>(
  items: readonly Item[],
  machine: Pick<Machine, 'machineType' | 'regNo'>,
): Item | undefined {
  const key = getMachineKey(machine);
  return items.find(item => getMachineKey(item) === key);
}

/** Keeps the first item of each machine. */
export function getDistinctMachines<Item extends Machine>(items: readonly Item[]): Item[] {
  return items.filter(item => findByMachine(items, item) === item);
}
