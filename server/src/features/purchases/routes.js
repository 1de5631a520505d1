import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import {
  getPurchase,
  listPurchases,
  listPurchaseSuggestions,
  postPurchase,
  reversePurchase,
} from './service.js';

export function createPurchasesRouter(dependencies) {
  const router = Router();

  router.get('/purchases', requireRole('owner'), async (request, response) => {
    response.json(await listPurchases(dependencies, request.actor, request.query));
  });

  router.post('/purchases', requireRole('owner'), async (request, response) => {
    response.status(201).json(await postPurchase(dependencies, request.actor, request.body));
  });

  router.get('/purchases/:id', requireRole('owner'), async (request, response) => {
    response.json(await getPurchase(dependencies, request.actor, request.params.id));
  });

  router.post('/purchases/:id/reverse', requireRole('owner'), async (request, response) => {
    response.json(await reversePurchase(dependencies, request.actor, request.params.id));
  });

  router.get('/purchase-suggestions', requireRole('owner'), async (request, response) => {
    response.json(await listPurchaseSuggestions(dependencies, request.actor));
  });

  return router;
}
