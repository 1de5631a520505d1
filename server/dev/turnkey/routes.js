import express from 'express';
import { z } from 'zod';
import { SIMULATOR_MODES } from './simulator.js';

const behaviorSchema = z.object({
  mode: z.enum(SIMULATOR_MODES),
  errorCode: z
    .string()
    .regex(/^(E\d{4}|[-\d]\d{3})$/)
    .optional(),
  status: z.enum(['P', 'G', 'I']).optional(),
  sellerTaxId: z.string().optional(),
});

/** Serves `PUT /dev/turnkey`, which sets the simulator's mode for one seller or for all. */
export function createTurnkeySimulatorRouter(simulator) {
  return express.Router().put('/dev/turnkey', express.json(), (request, response) => {
    const { data, error } = behaviorSchema.safeParse(request.body);
    if (error) {
      response.status(400).json({ code: 'INVALID_INPUT', message: z.prettifyError(error) });
      return;
    }
    simulator.setMode(data.mode, data);
    response.json(data);
  });
}
