import { QueryObserver } from '@tanstack/react-query';
import { listStoredNumbers, runBackgroundWork, startShop } from '../../../../dev/testing/testPhone';

test('a query waits 2 seconds for the queue when the server does not answer', async () => {
  const { fakeApi, phone } = await startShop();
  const runQuery = jest.fn();
  fakeApi.delay('*', Infinity);
  await phone.sellTea();

  phone.runtime.sync.waitForDueEntries().then(runQuery);
  await runBackgroundWork(2000);

  expect(runQuery).toHaveBeenCalled();
});

test('a first fetch that overlaps the sending of an invoice is repeated', async () => {
  const { fakeApi, phone } = await startShop();
  const observer = new QueryObserver(phone.runtime.queryClient, {
    queryKey: ['numbers'],
    queryFn: () => new Promise((resolve) => setTimeout(resolve, 100, listStoredNumbers(fakeApi))),
  });
  observer.subscribe(jest.fn());

  await phone.sellTea();
  await runBackgroundWork(100);

  expect(observer.getCurrentResult().data).toEqual(['AB00000001']);
});
