import { SignInScreen } from './SignInScreen';

// While signed out, an invite link opens Sign-in instead of JoinStore, with the same `code`.
const SIGN_IN_PATH = { path: 'sign-in', alias: ['join'] };

export const authRoutes = [
  { name: 'SignIn', component: SignInScreen, access: 'signedOut', path: SIGN_IN_PATH },
];
