import type { Request } from 'express';
import { createGroupCommitter, type RunGroupedWrite } from '../records/groupCommit.js';
import type { Member } from '../records/member.js';
import {
  announceToUsers,
  recordAudit,
  runSiteWrite,
  type SiteWrite,
} from '../records/siteWrite.js';
import { addMilliseconds } from '../utils/siteTime.js';
import { runOncePerKey, type Outcome } from './idempotency.js';
import { ProblemError, type Problem } from './problem.js';
import { defineRoute, type Route, type RouteDeclaration, type SiteAccess } from './route.js';
import { instantSchema, parseInput } from './schemas.js';

/** A `SiteWrite` on behalf of a member. */
export interface MemberWrite extends SiteWrite {
  actor: Member;
  /** The server's clock minus `X-Device-Time`; 0 without that header. */
  clockOffsetMs: number;
  /** Stored with this write's audit log entry, which is permanent. */
  auditDetails?: object;
}

/** Return this to answer with `problem` and still commit. A thrown `ProblemError` rolls back. */
export class CommittedRefusal {
  constructor(readonly problem: Problem) {}
}

interface WriteRouteDefinition<Params, Query, Body, Result> extends RouteDeclaration<
  SiteAccess,
  Params,
  Query,
  Body,
  Result
> {
  /** Default: true. */
  isAudited?: boolean;
  /** Concurrent requests share a transaction; see `createGroupCommitter` for what that requires. */
  usesGroupCommit?: boolean;
  handle(
    write: MemberWrite,
    input: { params: Params; query: Query; body: Body },
  ): Promise<NoInfer<Result> | CommittedRefusal>;
}

/** Converts an instant on the phone's clock to the server's clock. */
export function correctDeviceTime(write: MemberWrite, deviceInstant: string): Date {
  return addMilliseconds(new Date(deviceInstant), write.clockOffsetMs);
}

function getClockOffsetMs(request: Request, now: Date): number {
  const deviceTime = parseInput(
    instantSchema.optional(),
    request.get('X-Device-Time'),
    'X-Device-Time',
  );
  return deviceTime ? now.getTime() - Date.parse(deviceTime) : 0;
}

function findRecordId(...candidates: unknown[]): string | undefined {
  return candidates.map(candidate => (candidate as { id?: string } | undefined)?.id).find(Boolean);
}

/** Declares a route whose handler runs in one site transaction, idempotent and audited. */
export function defineWriteRoute<Params, Query, Body, Result = void>({
  handle,
  isAudited = true,
  usesGroupCommit = false,
  ...declaration
}: WriteRouteDefinition<Params, Query, Body, Result>): Route {
  const runWrite: RunGroupedWrite = usesGroupCommit
    ? createGroupCommitter()
    : (dependencies, { siteId }, callback) => runSiteWrite(dependencies, siteId, callback);

  return defineRoute<SiteAccess, Params, Query, Body, Result>({
    ...declaration,
    isIdempotent: true,
    async handle({ dependencies, caller, params, query, body, request }) {
      const clockOffsetMs = getClockOffsetMs(request, dependencies.clock.now());

      async function executeHandler(siteWrite: SiteWrite): Promise<Outcome<Result>> {
        const write: MemberWrite = { ...siteWrite, actor: caller, clockOffsetMs };
        const result = await handle(write, { params, query, body });
        const isRefused = result instanceof CommittedRefusal;
        announceToUsers(write, [caller.userId]);
        if (isAudited) {
          await recordAudit(write, {
            actorId: caller.userId,
            action: declaration.name,
            recordId: findRecordId(result, params, body),
            details: isRefused ? { refusal: result.problem.code } : write.auditDetails,
          });
        }
        return isRefused ? { problem: result.problem } : { result };
      }

      const outcome = await runWrite(dependencies, caller, write =>
        runOncePerKey(write, caller.userId, request, () => executeHandler(write)),
      );
      if ('problem' in outcome) {
        throw new ProblemError(outcome.problem);
      }
      return outcome.result;
    },
  });
}
