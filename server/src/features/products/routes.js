import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { copyCatalog } from './chain.js';
import { listChainStock } from './chainQueries.js';
import { listProductChanges } from './changes.js';
import { createProduct, deleteProduct, updateProduct } from './service.js';

export function createProductsRouter(dependencies) {
  const router = Router();

  router.get('/products', requireRole('member'), async ({ actor, query }, response) => {
    response.json(await listProductChanges(dependencies, actor, { cursor: query.cursor }));
  });

  router.post('/products', requireRole('owner'), async ({ actor, body }, response) => {
    response.status(201).json(await createProduct(dependencies, actor, body));
  });

  router.patch('/products/:id', requireRole('owner'), async ({ actor, params, body }, response) => {
    response.json(await updateProduct(dependencies, actor, { id: params.id, ...body }));
  });

  router.delete('/products/:id', requireRole('owner'), async ({ actor, params }, response) => {
    await deleteProduct(dependencies, actor, params.id);
    response.status(204).end();
  });

  router.get('/products/:id/chain-stock', requireRole('owner'), async (request, response) => {
    const { actor, params } = request;
    response.json(await listChainStock(dependencies.pool, actor.storeId, params.id));
  });

  router.post('/catalog-copies', requireRole('owner'), async ({ actor, body }, response) => {
    response.json(await copyCatalog(dependencies, actor, body));
  });

  return router;
}
