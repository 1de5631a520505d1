import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import {
  addCashMove,
  closeShift,
  getCurrentShift,
  getShift,
  listShifts,
  openShift,
} from './service.js';

function getShiftInput(request) {
  return { ...request.body, shiftId: request.params.id };
}

export function createShiftsRouter(dependencies) {
  const router = Router();

  router.get('/shifts', requireRole('member'), async (request, response) => {
    response.json(await listShifts(dependencies, request.actor, request.query));
  });

  router.post('/shifts', requireRole('member'), async (request, response) => {
    response.status(201).json(await openShift(dependencies, request.actor, request.body));
  });

  router.get('/shifts/current', requireRole('member'), async (request, response) => {
    response.json({ shift: await getCurrentShift(dependencies, request.actor) });
  });

  router.get('/shifts/:id', requireRole('member'), async (request, response) => {
    response.json(await getShift(dependencies, request.actor, request.params.id));
  });

  router.post('/shifts/:id/cash-moves', requireRole('member'), async (request, response) => {
    response
      .status(201)
      .json(await addCashMove(dependencies, request.actor, getShiftInput(request)));
  });

  router.post('/shifts/:id/close', requireRole('member'), async (request, response) => {
    response.json(await closeShift(dependencies, request.actor, getShiftInput(request)));
  });

  return router;
}
