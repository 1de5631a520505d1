import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { adjustStock, listStockMoves } from './service.js';

export function createStockRouter(dependencies) {
  const router = Router();

  router.get('/stock-moves', requireRole('owner'), async (request, response) => {
    response.json(await listStockMoves(dependencies, request.actor, request.query));
  });

  router.post('/stock-moves', requireRole('owner'), async (request, response) => {
    response.status(201).json(await adjustStock(dependencies, request.actor, request.body));
  });

  return router;
}
