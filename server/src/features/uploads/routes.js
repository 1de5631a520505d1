import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import {
  correctRejectedInvoice,
  getFailedUploads,
  getUploadSummary,
  retryUploads,
  updateSettlement,
} from './service.js';

export function createUploadsRouter(dependencies) {
  const router = Router();

  router.get('/uploads/summary', requireRole('member'), async (request, response) => {
    response.json(await getUploadSummary(dependencies, request.actor));
  });

  router.get('/uploads/failed', requireRole('owner'), async (request, response) => {
    response.json(await getFailedUploads(dependencies, request.actor, request.query));
  });

  router.post('/uploads/retry', requireRole('owner'), async (request, response) => {
    response.json(await retryUploads(dependencies, request.actor));
  });

  router.post('/uploads/corrections', requireRole('owner'), async (request, response) => {
    await correctRejectedInvoice(dependencies, request.actor, request.body);
    response.status(204).end();
  });

  router.put('/uploads/settlement', requireRole('owner'), async (request, response) => {
    await updateSettlement(dependencies, request.actor, request.body);
    response.status(204).end();
  });

  return router;
}
