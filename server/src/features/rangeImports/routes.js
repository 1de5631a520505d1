import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { importRanges, previewRangeImport } from './service.js';

export function createRangeImportsRouter(dependencies) {
  const router = Router();

  router.post('/range-imports/preview', requireRole('owner'), async (request, response) => {
    response.json(await previewRangeImport(dependencies, request.actor, request.body));
  });

  router.post('/range-imports', requireRole('owner'), async (request, response) => {
    response.status(201).json(await importRanges(dependencies, request.actor, request.body));
  });

  return router;
}
