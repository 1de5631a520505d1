import { Router } from 'express';
import { requireRole } from '../../http/authorization.js';
import { getPhotoContent, uploadPhoto } from './service.js';

export function createProductPhotosRouter(dependencies) {
  const router = Router();

  router.get('/product-photos/:id', requireRole('member'), async ({ actor, params }, response) => {
    const content = await getPhotoContent(dependencies, actor, params.id);
    response.set('Cache-Control', 'private, max-age=31536000, immutable');
    response.type('image/jpeg').send(content);
  });

  router.put('/product-photos/:id', requireRole('owner'), async (request, response) => {
    const input = { id: request.params.id, content: request.body };
    await uploadPhoto(dependencies, request.actor, input);
    response.status(204).end();
  });

  return router;
}
