import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { listInvoices } from './listing.js';
import { createInvoice, getInvoice, updatePrintCount } from './service.js';

export function createInvoicesRouter(dependencies) {
  const router = Router();
  const requireCurrentOrRemovedMember = requireRole('member', { allowRemoved: true });

  router.get('/invoices', requireRole('member'), async (request, response) => {
    response.json(await listInvoices(dependencies, request.actor, request.query));
  });

  router.post('/invoices', requireCurrentOrRemovedMember, async (request, response) => {
    const { invoice, isNew } = await createInvoice(dependencies, request.actor, request.body);
    response.status(isNew ? 201 : 200).json(invoice);
  });

  router.get('/invoices/:id', requireRole('member'), async (request, response) => {
    response.json(await getInvoice(dependencies, request.actor, request.params.id));
  });

  router.put(
    '/invoices/:id/print-count',
    requireCurrentOrRemovedMember,
    async (request, response) => {
      const input = { ...request.body, invoiceId: request.params.id };
      response.json(await updatePrintCount(dependencies, request.actor, input));
    },
  );

  return router;
}
