import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { deleteSupplier, listSuppliers, saveSupplier } from './service.js';

export function createSuppliersRouter(dependencies) {
  const router = Router();

  router.get('/suppliers', requireRole('owner'), async (request, response) => {
    response.json(await listSuppliers(dependencies, request.actor));
  });

  router.put('/suppliers/:id', requireRole('owner'), async (request, response) => {
    const input = { ...request.body, id: request.params.id };
    response.json(await saveSupplier(dependencies, request.actor, input));
  });

  router.delete('/suppliers/:id', requireRole('owner'), async (request, response) => {
    await deleteSupplier(dependencies, request.actor, request.params.id);
    response.status(204).end();
  });

  return router;
}
