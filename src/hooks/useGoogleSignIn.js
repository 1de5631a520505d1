import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** A mutation that opens Google's page and starts the session. Cancelling is not an error. */
export function useGoogleSignIn() {
  const { googleSignIn, deviceInfo, signIn } = useServices();
  return useMutation({
    mutationFn: async () => {
      const credentials = await googleSignIn.requestIdToken();
      if (credentials) await signIn({ ...credentials, deviceName: deviceInfo.getName() });
    },
  });
}
