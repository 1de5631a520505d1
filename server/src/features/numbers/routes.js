import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { getAvailability, reserveBlock, returnBlock } from './blockService.js';
import {
  createNumberRange,
  deleteNumberRange,
  listNumberRanges,
  updateNumberRange,
} from './rangeService.js';

export function createNumbersRouter(dependencies) {
  const router = Router();

  router.get('/number-ranges', requireRole('member'), async (request, response) => {
    response.json(await listNumberRanges(dependencies, request.actor));
  });

  router.post('/number-ranges', requireRole('owner'), async (request, response) => {
    response.status(201).json(await createNumberRange(dependencies, request.actor, request.body));
  });

  router.post('/number-ranges/reserve', requireRole('member'), async (request, response) => {
    response.status(201).json(await reserveBlock(dependencies, request.actor, request.body));
  });

  router.put('/number-ranges/:id', requireRole('owner'), async (request, response) => {
    const input = { ...request.body, id: request.params.id };
    response.json(await updateNumberRange(dependencies, request.actor, input));
  });

  router.delete('/number-ranges/:id', requireRole('owner'), async (request, response) => {
    await deleteNumberRange(dependencies, request.actor, request.params.id);
    response.status(204).end();
  });

  router.post('/number-blocks/:id/return', requireRole('member'), async (request, response) => {
    const input = { blockId: request.params.id, next: request.body.next };
    await returnBlock(dependencies, request.actor, input);
    response.status(204).end();
  });

  router.get('/number-availability', requireRole('member'), async (request, response) => {
    response.json(await getAvailability(dependencies, request.actor));
  });

  return router;
}
