import { runBackgroundWork, startShop } from '../../../../dev/testing/testPhone';

test('only a query with persistedStoreId has data after a restart', async () => {
  const { fakeApi, phone } = await startShop();
  const meta = { persistedStoreId: fakeApi.store.id };
  await phone.runtime.queryClient.fetchQuery({ queryKey: ['summary'], queryFn: () => 90, meta });
  await phone.runtime.queryClient.fetchQuery({ queryKey: ['report'], queryFn: () => 40 });
  await runBackgroundWork();

  await phone.restartApp();

  expect(phone.runtime.queryClient.getQueriesData({})).toEqual([[['summary'], 90]]);
});

test('a paged query is saved with its first page only', async () => {
  const { fakeApi, phone } = await startShop();
  await phone.runtime.queryClient.fetchInfiniteQuery({
    queryKey: ['invoices'],
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: () => 2,
    pages: 2,
    meta: { persistedStoreId: fakeApi.store.id },
  });
  await runBackgroundWork();

  await phone.restartApp();

  expect(phone.runtime.queryClient.getQueryData(['invoices']).pages).toEqual(['page 1']);
});
