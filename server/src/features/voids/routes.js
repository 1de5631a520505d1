import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { voidInvoice } from './service.js';

export function createVoidsRouter(dependencies) {
  const router = Router();

  router.post('/invoices/:id/void', requireRole('member'), async (request, response) => {
    const input = { ...request.body, invoiceId: request.params.id };
    response.json(await voidInvoice(dependencies, request.actor, input));
  });

  return router;
}
