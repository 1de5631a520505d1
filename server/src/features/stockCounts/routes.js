import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { getStockCount, listStockCounts, postStockCount, previewStockCount } from './service.js';

export function createStockCountsRouter(dependencies) {
  const router = Router();

  router.get('/stock-counts', requireRole('owner'), async (request, response) => {
    response.json(await listStockCounts(dependencies, request.actor, request.query));
  });

  router.post('/stock-counts', requireRole('owner'), async (request, response) => {
    response.status(201).json(await postStockCount(dependencies, request.actor, request.body));
  });

  router.get('/stock-counts/:id', requireRole('owner'), async (request, response) => {
    response.json(await getStockCount(dependencies, request.actor, request.params.id));
  });

  router.post('/stock-count-previews', requireRole('owner'), async (request, response) => {
    response.json(await previewStockCount(dependencies, request.actor, request.body));
  });

  return router;
}
