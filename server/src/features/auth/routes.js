import { Router } from 'express';
import { createAppLinkPage } from '../../http/appLinkPage.js';
import { createSignInLimiter } from '../../http/rateLimits.js';
import { signInWithGoogle, signOut } from './service.js';

const callbackPage = createAppLinkPage({
  appUrlPrefix: 'palmtill://auth#',
  heading: { chinese: '回到掌中櫃以完成登入', english: 'Finish signing in' },
  paragraphs: {
    chinese: '如果掌中櫃沒有自動開啟，請點上方按鈕。',
    english: 'If Palmtill does not open by itself, tap the button.',
  },
});

export function createPublicAuthRouter(dependencies) {
  const router = Router();
  const limitSignIns = createSignInLimiter(dependencies.config);

  router.get('/auth/google/callback', callbackPage);

  router.post('/auth/google', limitSignIns, async (request, response) => {
    response.json(await signInWithGoogle(dependencies, request.body));
  });

  return router;
}

export function createAuthRouter(dependencies) {
  const router = Router();

  router.delete('/auth/session', async (request, response) => {
    await signOut(dependencies, request.session);
    response.sendStatus(204);
  });

  return router;
}
