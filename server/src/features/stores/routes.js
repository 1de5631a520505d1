import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { createStore, listStores, recordPrinter, updateStore } from './service.js';

export function createStoresRouter(dependencies) {
  const router = Router();

  router.get('/stores', async (request, response) => {
    response.json(await listStores(dependencies, request.session));
  });

  router.post('/stores', async (request, response) => {
    response.status(201).json(await createStore(dependencies, request.session, request.body));
  });

  router.patch('/stores/current', requireRole('owner'), async (request, response) => {
    response.json(await updateStore(dependencies, request.actor, request.body));
  });

  router.put('/stores/current/printer', requireRole('member'), async (request, response) => {
    response.json(await recordPrinter(dependencies, request.actor, request.body));
  });

  return router;
}
