import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { listUnusedNumberReports } from './service.js';

export function createUnusedNumbersRouter(dependencies) {
  const router = Router();

  router.get('/unused-number-reports', requireRole('owner'), async (request, response) => {
    response.json(await listUnusedNumberReports(dependencies, request.actor));
  });

  return router;
}
