import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { createAllowance, voidAllowance } from './service.js';

export function createAllowancesRouter(dependencies) {
  const router = Router();

  router.post('/invoices/:id/allowances', requireRole('owner'), async (request, response) => {
    const input = { ...request.body, invoiceId: request.params.id };
    const { invoice, isNew } = await createAllowance(dependencies, request.actor, input);
    response.status(isNew ? 201 : 200).json(invoice);
  });

  router.post('/allowances/:id/void', requireRole('owner'), async (request, response) => {
    const input = { ...request.body, allowanceId: request.params.id };
    response.json(await voidAllowance(dependencies, request.actor, input));
  });

  return router;
}
