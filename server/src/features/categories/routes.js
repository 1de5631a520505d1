import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { listCategories } from './queries.js';
import { createCategory, deleteCategory, renameCategory, reorderCategories } from './service.js';

export function createCategoriesRouter(dependencies) {
  const router = Router();

  router.get('/categories', requireRole('member'), async ({ actor }, response) => {
    response.json(await listCategories(dependencies.pool, actor.storeId));
  });

  router.post('/categories', requireRole('owner'), async ({ actor, body }, response) => {
    response.status(201).json(await createCategory(dependencies, actor, body));
  });

  router.patch('/categories/:id', requireRole('owner'), async (request, response) => {
    const input = { id: request.params.id, ...request.body };
    response.json(await renameCategory(dependencies, request.actor, input));
  });

  router.delete('/categories/:id', requireRole('owner'), async (request, response) => {
    await deleteCategory(dependencies, request.actor, { id: request.params.id, ...request.query });
    response.status(204).end();
  });

  router.put('/category-order', requireRole('owner'), async ({ actor, body }, response) => {
    response.json(await reorderCategories(dependencies, actor, body));
  });

  return router;
}
