import { dayRangeSchema } from '@palmtill/domain';
import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { parseInput } from '../../http/parseInput.js';
import { exportReport } from './exportService.js';
import { getReport, getSalesSummary } from './service.js';

function parseReportQuery(query) {
  return { ...query, ...parseInput(dayRangeSchema, query) };
}

export function createReportsRouter(dependencies) {
  const router = Router();

  router.get('/sales-summary', requireRole('member'), async ({ actor, query }, response) => {
    response.json(await getSalesSummary(dependencies, actor, parseReportQuery(query)));
  });

  router.get('/reports', requireRole('owner'), async ({ actor, query }, response) => {
    response.json(await getReport(dependencies, actor, parseReportQuery(query)));
  });

  router.get('/reports/export', requireRole('owner'), async ({ actor, query }, response) => {
    const workbook = await exportReport(dependencies, actor, parseReportQuery(query));
    response.type('application/octet-stream').send(workbook);
  });

  return router;
}
