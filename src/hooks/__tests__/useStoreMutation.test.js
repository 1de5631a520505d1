import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { runBackgroundWork, startShop } from '../../../dev/testing/testPhone';
import { ServicesContext } from '../../context/ServicesContext';
import { useStoreMutation } from '../useStoreMutation';

function renderMutation({ runtime }, options) {
  const wrapper = ({ children }) => (
    <ServicesContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  return renderHook(() => useStoreMutation(options), { wrapper }).result;
}

test('a stock change whose response is lost still reaches the catalog', async () => {
  const { fakeApi, phone } = await startShop();
  const mutation = renderMutation(phone, {
    refreshCatalog: true,
    mutationFn: async () => {
      fakeApi.data.products[0].stock = 7;
      throw new Error('Response lost');
    },
  });

  act(() => mutation.current.mutate());
  await act(() => runBackgroundWork(100));

  expect(phone.getTea().stock).toBe(7);
});
