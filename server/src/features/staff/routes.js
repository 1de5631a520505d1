import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { getStaff, removeMember } from './service.js';

export function createStaffRouter(dependencies) {
  const router = Router();

  router.get('/staff', requireRole('owner'), async (request, response) => {
    response.json(await getStaff(dependencies, request.actor));
  });

  router.delete('/members/:id', requireRole('owner'), async (request, response) => {
    await removeMember(dependencies, request.actor, request.params.id);
    response.sendStatus(204);
  });

  return router;
}
