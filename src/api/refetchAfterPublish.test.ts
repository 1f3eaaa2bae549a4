import {QueryClient, QueryObserver} from '@tanstack/react-query';

import {refetchAfterPublish} from './refetchAfterPublish';

const queryKey = ['project', 'P-1'];

/** The first call resolves to 'before' in a later task. Each further call resolves to 'after'. */
function createQueryFunction() {
  return jest
    .fn()
    .mockImplementationOnce(() => new Promise(resolve => setImmediate(resolve, 'before')))
    .mockResolvedValue('after');
}

it('discards the first response of a screen if it was requested before the publish', async () => {
  const queryClient = new QueryClient();
  new QueryObserver(queryClient, {queryKey, queryFn: createQueryFunction()}).subscribe(jest.fn());

  await refetchAfterPublish(queryClient);

  expect(queryClient.getQueryData(queryKey)).toBe('after');
});

it('repeats a prefetch that the publish interrupts', async () => {
  const queryClient = new QueryClient();
  void queryClient.prefetchQuery({queryKey, queryFn: createQueryFunction()});

  await refetchAfterPublish(queryClient);

  expect(queryClient.getQueryData(queryKey)).toBe('after');
});

it('does not request a loaded record that is not on screen', async () => {
  const queryClient = new QueryClient();
  const queryFn = createQueryFunction();
  await queryClient.prefetchQuery({queryKey, queryFn});

  await refetchAfterPublish(queryClient);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
