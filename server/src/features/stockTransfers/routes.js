import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import {
  cancelStockTransfer,
  getStockTransfer,
  listStockTransfers,
  receiveStockTransfer,
  sendStockTransfer,
} from './service.js';

export function createStockTransfersRouter(dependencies) {
  const router = Router();

  router.get('/stock-transfers', requireRole('owner'), async (request, response) => {
    response.json(await listStockTransfers(dependencies, request.actor, request.query));
  });

  router.post('/stock-transfers', requireRole('owner'), async (request, response) => {
    response.status(201).json(await sendStockTransfer(dependencies, request.actor, request.body));
  });

  router.get('/stock-transfers/:id', requireRole('owner'), async (request, response) => {
    response.json(await getStockTransfer(dependencies, request.actor, request.params.id));
  });

  router.post('/stock-transfers/:id/receive', requireRole('owner'), async (request, response) => {
    const input = { ...request.body, id: request.params.id };
    response.json(await receiveStockTransfer(dependencies, request.actor, input));
  });

  router.post('/stock-transfers/:id/cancel', requireRole('owner'), async (request, response) => {
    const input = { ...request.body, id: request.params.id };
    response.json(await cancelStockTransfer(dependencies, request.actor, input));
  });

  return router;
}
