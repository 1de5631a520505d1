import { createPublicAuthRouter, createAuthRouter } from './features/auth/routes.js';
import { createPublicHealthRouter } from './features/health/routes.js';
import { createPublicInvitesRouter, createInvitesRouter } from './features/invites/routes.js';
import { createStaffRouter } from './features/staff/routes.js';
import { createStoresRouter } from './features/stores/routes.js';

/** Routers that are mounted before authentication. */
export const publicRouterFactories = [
  createPublicAuthRouter,
  createPublicHealthRouter,
  createPublicInvitesRouter,
];

/** Routers that require a session. */
export const routerFactories = [
  createAuthRouter,
  createInvitesRouter,
  createStaffRouter,
  createStoresRouter,
];
