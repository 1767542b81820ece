import { sql, type SQL } from 'drizzle-orm';
import { addDays, getSiteInstant } from '../../../utils/siteTime.js';
import { memberships } from '../../members/tables.js';
import { signatureRequests, signedDocuments } from '../../signedDocuments/tables.js';
import type { DateRange, ExportContext } from '../exportContext.js';
import { createColumn, createSheet, type Column, type Sheet } from './sheet.js';

type Row = {
  name: string;
  crew: string | null;
  job: string | null;
  tbmCount: number;
  tbmMinutes: number;
  educationCount: number;
  educationMinutes: number;
  totalMinutes: number;
  untimedCount: number;
  lateCount: number;
};

const COLUMNS: Column<Row>[] = [
  createColumn('이름', 20, row => row.name),
  createColumn('소속', 18, row => row.crew),
  createColumn('직종', 16, row => row.job),
  createColumn('TBM 서명(건)', 14, row => row.tbmCount),
  createColumn('TBM(분)', 10, row => row.tbmMinutes),
  createColumn('교육 서명(건)', 14, row => row.educationCount),
  createColumn('교육(분)', 10, row => row.educationMinutes),
  createColumn('합계(분, 중복 제외)', 20, row => row.totalMinutes),
  createColumn('시간 미기재(건)', 16, row => row.untimedCount),
  createColumn('지연 서명(건)', 14, row => row.lateCount),
];

function getHalfYear(date: string): DateRange & { name: string } {
  const year = date.slice(0, 4);
  return date < `${year}-07-01`
    ? { name: `${year}년 상반기`, firstDate: `${year}-01-01`, lastDate: `${year}-06-30` }
    : { name: `${year}년 하반기`, firstDate: `${year}-07-01`, lastDate: `${year}-12-31` };
}

/** Takes a multirange, in which overlapping meetings are already merged. */
function buildMinuteSum(periods: SQL): SQL {
  return sql`(select coalesce(floor(extract(epoch from sum(upper(period) - lower(period))) / 60), 0)::int
              from unnest(${periods}) period)`;
}

async function loadTrainingSheet(context: ExportContext, date: string): Promise<Sheet> {
  const { siteId } = context.request;
  const { name, firstDate, lastDate } = getHalfYear(date);
  const { rows } = await context.dependencies.database.execute<Row>(sql`
    with signed as (
      select request.user_id, request.is_late, document.kind,
             case when document.starts_at < document.ends_at
                  then tstzrange(document.starts_at, document.ends_at) end as period
      from ${signatureRequests} request
      join ${signedDocuments} document on document.id = request.doc_id
      where request.site_id = ${siteId} and request.doc_date between ${firstDate} and ${lastDate}
        and request.status = 'signed' and request.signer_role = 'attendee'
        and document.kind in ('tbm', 'education')
    ), totals as (
      select user_id,
             count(*) filter (where kind = 'tbm') as tbm_count,
             count(*) filter (where kind = 'education') as education_count,
             count(*) filter (where period is null) as untimed_count,
             count(*) filter (where is_late) as late_count,
             range_agg(period) filter (where kind = 'tbm') as tbm_periods,
             range_agg(period) filter (where kind = 'education') as education_periods,
             range_agg(period) as periods
      from signed group by user_id
    ), recorded_names as (
      select distinct on (user_id) user_id, user_name from ${signatureRequests}
      where site_id = ${siteId} and doc_date between ${firstDate} and ${lastDate}
      order by user_id, requested_at desc
    )
    select coalesce(user_name, member.name) as name, member.crew, member.lower_job as job,
           coalesce(tbm_count, 0)::int as "tbmCount",
           coalesce(education_count, 0)::int as "educationCount",
           coalesce(untimed_count, 0)::int as "untimedCount",
           coalesce(late_count, 0)::int as "lateCount",
           ${buildMinuteSum(sql`tbm_periods`)} as "tbmMinutes",
           ${buildMinuteSum(sql`education_periods`)} as "educationMinutes",
           ${buildMinuteSum(sql`periods`)} as "totalMinutes"
    from ${memberships} member
    left join totals using (user_id)
    left join recorded_names using (user_id)
    where member.site_id = ${siteId}
      and (totals.user_id is not null
           or (member.role = 'worker'
               and member.joined_at < ${getSiteInstant(addDays(lastDate, 1))}
               and coalesce(member.removed_at >= ${getSiteInstant(firstDate)}, true)))
    order by member.crew, 1, member.id`);
  return createSheet(`교육시간 ${name}`, COLUMNS, rows);
}

/** Returns a sheet for each half-year that the range touches, which is one or two. */
export async function loadTrainingSheets(context: ExportContext): Promise<Sheet[]> {
  const { firstDate, lastDate } = context.request;
  const isOneHalfYear = getHalfYear(firstDate).name === getHalfYear(lastDate).name;
  const dates = isOneHalfYear ? [lastDate] : [firstDate, lastDate];
  return Promise.all(dates.map(date => loadTrainingSheet(context, date)));
}
