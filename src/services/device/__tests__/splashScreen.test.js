import * as SplashScreen from 'expo-splash-screen';
import { createSplashScreen } from '../splashScreen';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('creating the adapter keeps the splash screen visible', () => {
  createSplashScreen();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hide removes the splash screen', () => {
  createSplashScreen().hide();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
