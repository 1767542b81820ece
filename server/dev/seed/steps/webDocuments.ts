import { randomUUID } from 'node:crypto';
import {
  saveWebDocuments,
  type WebDocumentInput,
} from '../../../src/features/webDocuments/index.js';
import { runSiteWrite } from '../../../src/records/siteWrite.js';
import { addDays, getSiteDate } from '../../../src/utils/siteTime.js';
import type { SeedContext } from '../context.js';
import { WORK_PACKAGES, type WorkPackage } from '../workPackages.js';

const ONGOING_VALIDITY_DAY_COUNT = 60;

function createDocuments(workPackage: WorkPackage, today: string): WebDocumentInput[] {
  const { planId, title, firstDaysAgo, lastDaysAgo, steps } = workPackage;
  const dates = {
    date: addDays(today, -firstDaysAgo),
    validUntil: addDays(today, lastDaysAgo === 0 ? ONGOING_VALIDITY_DAY_COUNT : -lastDaysAgo),
  };
  return [
    {
      ...dates,
      id: planId,
      kind: 'workPlan',
      title: `${title} 작업계획서`,
      sections: [
        { heading: '작업 개요', body: workPackage.overview },
        {
          heading: '작업 순서',
          body: steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
        },
      ],
      riskRows: [],
      trainingContent: workPackage.trainingPoints.join('\n'),
    },
    {
      ...dates,
      id: randomUUID(),
      kind: 'riskAssessment',
      title: `${title} 위험성평가`,
      sections: [],
      riskRows: workPackage.risks.map(([level, hazard, control], index) => ({
        id: String(index + 1),
        level,
        hazard,
        control,
      })),
      linkedWorkPlanId: planId,
    },
  ];
}

export async function seedWebDocuments({ dependencies, busySite }: SeedContext): Promise<void> {
  const today = getSiteDate(dependencies.clock.now());
  const documents = WORK_PACKAGES.flatMap(workPackage => createDocuments(workPackage, today));
  await runSiteWrite(dependencies, busySite.siteId, write => saveWebDocuments(write, documents));
}
