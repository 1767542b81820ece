import { exportPng } from './exportPng';

afterEach(() => jest.useRealTimers());

it('rejects when toDataURL calls back with no data', async () => {
  await expect(exportPng({ toDataURL: callback => callback() })).rejects.toThrow('no data');
});

it('rejects when toDataURL never calls back', async () => {
  jest.useFakeTimers();

  const result = exportPng({ toDataURL: () => {} });
  jest.runAllTimers();

  await expect(result).rejects.toThrow('did not call back');
});
