import { Router } from 'express';

export function createPublicHealthRouter({ pool }) {
  const router = Router();

  router.get('/health', async (request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });

  return router;
}
