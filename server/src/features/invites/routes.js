import { Router } from 'express';
import { createAppLinkPage } from '../../http/appLinkPage.js';
import { requireRole } from '../../http/authorization.js';
import { createInviteLimiter } from '../../http/rateLimits.js';
import { acceptInvite } from './acceptance.js';
import { cancelInvite, createInvite, resendInvite } from './service.js';

const invitePage = createAppLinkPage({
  appUrlPrefix: 'palmtill://join?',
  heading: { chinese: '您受邀加入商店', english: 'You are invited to a store' },
  paragraphs: {
    chinese: '還沒有掌中櫃？請在手機上安裝後，以收到邀請的 Google 帳號登入。',
    english:
      'No Palmtill yet? Install it on your phone, then sign in with the Google account that received the invite.',
  },
});

export function createPublicInvitesRouter() {
  return Router().get('/join', invitePage);
}

export function createInvitesRouter(dependencies) {
  const router = Router();
  const requireOwner = requireRole('owner');
  const limitInvites = createInviteLimiter();

  router.post('/invites', requireOwner, limitInvites, async (request, response) => {
    response.status(201).json(await createInvite(dependencies, request.actor, request.body));
  });

  router.post('/invites/:id/resend', requireOwner, limitInvites, async (request, response) => {
    response.json(await resendInvite(dependencies, request.actor, request.params.id));
  });

  router.delete('/invites/:id', requireOwner, async (request, response) => {
    await cancelInvite(dependencies, request.actor, request.params.id);
    response.sendStatus(204);
  });

  router.post('/join', async (request, response) => {
    response.json(await acceptInvite(dependencies, request.session, request.body));
  });

  return router;
}
