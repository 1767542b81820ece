import { and, eq, isNull, sql } from 'drizzle-orm';
import { ProblemError } from '../../http/problem.js';
import type { SiteWrite } from '../../records/siteWrite.js';
import { invalidReinspection } from './problems.js';
import { machineInspections } from './tables.js';

interface Machine {
  machineType: string;
  regNo: string;
}

export interface ClearedFailure {
  id: string;
  operatorUserId: string;
}

/** Ignores spacing, letter case and character width in `regNo`. */
function getMachineKey({ machineType, regNo }: Machine): string {
  return `${machineType}|${regNo.normalize('NFKC').replace(/\s/g, '').toUpperCase()}`;
}

/** Accepts a cleared failure too, because two administrators may reinspect while offline. */
export async function assertFailureOfMachine(
  write: SiteWrite,
  failureId: string,
  machine: Machine,
): Promise<void> {
  const [failure] = await write.transaction
    .select()
    .from(machineInspections)
    .where(and(eq(machineInspections.siteId, write.siteId), eq(machineInspections.id, failureId)));
  if (!failure?.hasFailure || getMachineKey(failure) !== getMachineKey(machine)) {
    throw new ProblemError(invalidReinspection);
  }
}

/** Clears `failureId` and the earlier failures that it repeats. Returns the cleared rows. */
export async function clearFailures(
  write: SiteWrite,
  failureId: string,
  clearedById: string,
): Promise<ClearedFailure[]> {
  const isInChain = sql`${machineInspections.id} in (
    with recursive chain (id) as (
      select ${failureId}::uuid
      union
      select failure.reinspection_of_id from ${machineInspections} failure join chain using (id)
    )
    select id from chain)`;
  return write.transaction
    .update(machineInspections)
    .set({ clearedById, version: write.version })
    .where(and(isInChain, isNull(machineInspections.clearedById)))
    .returning({ id: machineInspections.id, operatorUserId: machineInspections.operatorUserId });
}

/** Two administrators who are offline can each record a failure of the same machine. */
export async function hasUnclearedFailure(write: SiteWrite, machine: Machine): Promise<boolean> {
  const { siteId, machineType, regNo, hasFailure, clearedById } = machineInspections;
  const failures = await write.transaction
    .select({ machineType, regNo })
    .from(machineInspections)
    .where(and(eq(siteId, write.siteId), hasFailure.getSQL(), isNull(clearedById)));
  return failures.some(failure => getMachineKey(failure) === getMachineKey(machine));
}
