import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/**
 * A mutation that opens Google's page and starts the session. Cancelling is not an error. With an
 * `inviteCode`, it also joins the invite's store and makes it the active one.
 */
export function useGoogleSignIn() {
  const { googleSignIn, deviceInfo, session, signIn } = useServices();

  return useMutation({
    mutationFn: async (inviteCode) => {
      const credentials = await googleSignIn.requestIdToken();
      if (!credentials) return;
      const deviceName = deviceInfo.getName();
      const { joinedStoreId } = await signIn({ ...credentials, deviceName, inviteCode });
      if (joinedStoreId) await session.selectStore(joinedStoreId);
    },
  });
}
