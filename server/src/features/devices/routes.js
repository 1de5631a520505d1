import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { listDevices, revokeDevice } from './service.js';

export function createDevicesRouter(dependencies) {
  const router = Router();

  router.get('/devices', requireRole('owner'), async (request, response) => {
    response.json(await listDevices(dependencies, request.actor));
  });

  router.post('/devices/:id/revoke', requireRole('owner'), async (request, response) => {
    await revokeDevice(dependencies, request.actor, request.params.id);
    response.sendStatus(204);
  });

  return router;
}
