import { storeDuringRequest } from '../storeDuringRequest';

test('stores before the response has arrived', async () => {
  let respond;
  const request = new Promise(resolve => (respond = resolve));
  await expect(storeDuringRequest(request, async () => respond('page'))).resolves.toBe('page');
});

test('finishes storing before it reports a failed request', async () => {
  const storeTask = jest.fn(async () => {});
  const request = Promise.reject(new Error('Network Error'));
  await expect(storeDuringRequest(request, storeTask)).rejects.toThrow('Network Error');
  expect(storeTask).toHaveBeenCalledTimes(1);
});

test('withholds the response if storing fails', async () => {
  const storeTask = () => Promise.reject(new Error('Disk full'));
  await expect(storeDuringRequest(Promise.resolve('page'), storeTask)).rejects.toThrow('Disk full');
});
