import { describe, expect, it } from 'vitest';
import {
  ABNORMAL,
  createAttendanceSite,
  createInstant,
  INJURED,
} from '../../../test/attendance.js';
import { readSheets } from '../../../test/exports.js';
import {
  createTbmDraft,
  MEETING_FIELDS,
  postDraft,
  postSignature,
  startSigning,
} from '../../../test/signedDocuments.js';
import { useTestServer } from '../../../test/testServer.js';
import { HOUR_MS } from '../../utils/siteTime.js';

const server = useTestServer();

describe('attendance', () => {
  it("holds the times in the site's zone", async () => {
    const site = await createAttendanceSite(server);
    await site.checkIn();
    server.clock.advanceTime(10 * HOUR_MS);
    await site.checkOut();

    const [row] = (await readSheets(server, site.admin))['출역'];

    expect(row).toMatchObject({ 날짜: new Date('2100-01-11'), 이름: 'Kim Minsu' });
    expect(row['출근'].getTime()).toBeCloseTo(Date.parse('2100-01-11T07:00Z'), -1);
    expect(row['퇴근'].getTime()).toBeCloseTo(Date.parse('2100-01-11T17:00Z'), -1);
  });

  it('invents no check-out time', async () => {
    const site = await createAttendanceSite(server);
    await site.checkIn();

    const sheets = await readSheets(server, site.admin);

    expect(sheets['출역']).toMatchObject([{ 퇴근: null, 비고: '퇴근 기록 없음' }]);
  });

  it.each(['=SUM(1,2)', '007', '<b>&"'])('keeps the name %s as text', async name => {
    const site = await createAttendanceSite(server);
    await site.checkIn({}, { member: await server.addMember(site.siteId, { name }) });

    expect((await readSheets(server, site.admin))['출역']).toMatchObject([{ 이름: name }]);
  });
});

describe('health notes', () => {
  it('leaves out every health answer by default', async () => {
    const site = await createAttendanceSite(server);
    await site.checkIn(ABNORMAL);
    await site.checkOut(INJURED);

    const sheets = await readSheets(server, site.admin);

    expect(JSON.stringify(sheets)).not.toMatch(/dizzy|rebar|이상|부상/);
  });

  it('holds them on request, with a phrase and a body part in Korean', async () => {
    const site = await createAttendanceSite(server);
    await site.checkIn({ ...ABNORMAL, healthPhraseKey: 'dizzy' });
    server.clock.advanceTime(HOUR_MS);
    await site.checkOut(INJURED);

    const sheets = await readSheets(server, site.admin, { includesHealthNotes: true });

    expect(sheets['출역']).toMatchObject([{ '건강 상태': '이상', 부상: '있음' }]);
    expect(sheets['건강 이상·부상']).toMatchObject([
      { 내용: 'I feel dizzy (어지러워요)' },
      { 구분: '부상 (왼손)', 내용: 'Cut on rebar' },
    ]);
  });
});

describe('half-year minutes', () => {
  /** Requests both workers' signatures; only `site.worker` signs. */
  async function signMeeting(site, kind, startTime, endTime) {
    const { admin, worker, otherWorker } = site;
    const draft =
      kind === 'tbm' ? (await createTbmDraft(site)).draft : (await postDraft(admin, kind)).body;
    const document = await startSigning(admin, draft, [worker, otherWorker], {
      ...MEETING_FIELDS,
      startsAt: createInstant(startTime),
      endsAt: endTime ? createInstant(endTime) : null,
    });
    await postSignature(worker, document);
  }

  async function readMinutes(site, name = 'Kim Minsu') {
    const sheets = await readSheets(server, site.admin);
    return sheets['교육시간 2100년 상반기'].find(row => row['이름'] === name);
  }

  it('adds signed TBM logs and education, and no other kind', async () => {
    const site = await server.createSite();
    await signMeeting(site, 'tbm', '07:00', '07:15');
    await signMeeting(site, 'education', '13:00', '14:00');
    await signMeeting(site, 'council', '15:00', '16:00');

    expect(await readMinutes(site)).toMatchObject({
      'TBM(분)': 15,
      '교육(분)': 60,
      '합계(분, 중복 제외)': 75,
    });
  });

  it('gives 0 minutes to an attendee who did not sign', async () => {
    const site = await server.createSite();
    await signMeeting(site, 'tbm', '07:00', '07:15');

    expect(await readMinutes(site, 'Park Jiho')).toMatchObject({ '합계(분, 중복 제외)': 0 });
  });

  it('counts overlapping minutes once', async () => {
    const site = await server.createSite();
    await signMeeting(site, 'tbm', '07:00', '07:15');
    await signMeeting(site, 'tbm', '07:10', '07:20');

    expect(await readMinutes(site)).toMatchObject({ 'TBM 서명(건)': 2, 'TBM(분)': 20 });
  });

  it('counts a log with no end time as 0 minutes, and says so', async () => {
    const site = await server.createSite();
    await signMeeting(site, 'tbm', '07:00', null);

    expect(await readMinutes(site)).toMatchObject({ 'TBM(분)': 0, '시간 미기재(건)': 1 });
  });

  it('gives each half-year of the range its own whole total', async () => {
    const site = await server.createSite();
    await signMeeting(site, 'tbm', '07:00', '07:15');
    server.clock.setTime('2100-07-01T09:00:00+09:00');
    const admin = await server.addMember(site.siteId, { role: 'admin' });

    const range = { firstDate: '2100-06-30', lastDate: '2100-07-01' };
    const sheets = await readSheets(server, admin, range);

    expect(sheets['교육시간 2100년 상반기'][0]).toMatchObject({ 이름: 'Kim Minsu', 'TBM(분)': 15 });
    expect(sheets['교육시간 2100년 하반기'][0]).toMatchObject({ 이름: 'Kim Minsu', 'TBM(분)': 0 });
  });
});
