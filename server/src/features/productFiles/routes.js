import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { sendTable } from '../../tables/writeTable.js';
import { buildExportSheet, buildTemplateSheet } from './exportService.js';
import { importProducts, previewImport } from './importService.js';

export function createProductFilesRouter(dependencies) {
  const router = Router();

  router.post('/product-imports/preview', requireRole('owner'), async (request, response) => {
    const input = { ...request.query, content: request.body };
    response.json(await previewImport(dependencies, request.actor, input));
  });

  router.post('/product-imports', requireRole('owner'), async (request, response) => {
    const input = { ...request.query, content: request.body };
    response.json(await importProducts(dependencies, request.actor, input));
  });

  router.get('/product-exports', requireRole('owner'), async ({ actor, query }, response) => {
    const sheet = query.template
      ? buildTemplateSheet(query.language)
      : await buildExportSheet(dependencies, actor, query.language);
    await sendTable(response, { format: query.format, sheets: [sheet] });
  });

  return router;
}
