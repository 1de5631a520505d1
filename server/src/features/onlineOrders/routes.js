import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { sendTable } from '../../tables/writeTable.js';
import {
  createOrderImport,
  listOrderImports,
  listOrderInvoices,
  previewOrderImport,
} from './importService.js';
import { issueOrderBatch } from './issueService.js';
import { setItemLink } from './linkService.js';
import { detachOrderInvoice, setOrderBuyer } from './orderService.js';
import { buildTemplateSheet } from './template.js';

function readFilePassword(request) {
  const encodedPassword = request.get('X-File-Password');
  return encodedPassword && Buffer.from(encodedPassword, 'base64').toString();
}

export function createOnlineOrdersRouter(dependencies) {
  const router = Router();
  const requireOwner = requireRole('owner');

  router.get('/order-imports', requireOwner, async ({ actor }, response) => {
    response.json(await listOrderImports(dependencies, actor));
  });

  router.post('/order-imports', requireOwner, async (request, response) => {
    const input = { ...request.query, content: request.body, password: readFilePassword(request) };
    response.status(201).json(await createOrderImport(dependencies, request.actor, input));
  });

  router.get('/order-imports/:id', requireOwner, async ({ actor, params }, response) => {
    response.json(await previewOrderImport(dependencies, actor, params.id));
  });

  router.get('/order-imports/:id/invoices', requireOwner, async ({ actor, params }, response) => {
    response.json(await listOrderInvoices(dependencies, actor, params.id));
  });

  router.post('/order-imports/:id/invoices', requireOwner, async (request, response) => {
    const input = { ...request.body, importId: request.params.id };
    response.json(await issueOrderBatch(dependencies, request.actor, input));
  });

  router.put(
    '/order-imports/:id/buyers',
    requireOwner,
    async ({ actor, params, body }, response) => {
      await setOrderBuyer(dependencies, actor, { ...body, importId: params.id });
      response.status(204).end();
    },
  );

  router.delete('/order-invoices/:id', requireOwner, async ({ actor, params }, response) => {
    await detachOrderInvoice(dependencies, actor, params.id);
    response.status(204).end();
  });

  router.put('/order-item-links', requireOwner, async ({ actor, body }, response) => {
    await setItemLink(dependencies, actor, body);
    response.status(204).end();
  });

  router.get('/order-template', requireOwner, async ({ query }, response) => {
    await sendTable(response, { format: 'xlsx', sheets: [buildTemplateSheet(query.language)] });
  });

  return router;
}
