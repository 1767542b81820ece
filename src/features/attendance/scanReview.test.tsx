import { screen } from '@testing-library/react-native';
import { createInstant, createRefusedScanFields } from '../../../test/attendanceFactories';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

/** Each of `scans` is `[time, fields?]`. */
async function openReview(...scans) {
  const { api, pushInvalidation } = await renderApp({ role: 'admin' });
  for (const [time, fields] of scans) {
    const scan = api.saveRecord(
      'refusedScan',
      createRefusedScanFields({ userId: 'worker', correctedAt: createInstant(time), ...fields }),
    );
    api.setHandler(`POST /refused-scans/${scan.id}/accept`, () => ({
      status: 200,
      data: api.saveRecord('refusedScan', { ...scan, status: 'accepted' }),
    }));
  }
  await pushInvalidation();
  await pressButton(/Attendance/);
  await pressButton(/Refused scans to review/);
}

it('shows repeats of a scan on one card', async () => {
  await openReview(['06:52'], ['06:50'], ['06:53']);

  expect(screen.getByText('Invalid site code · 3 scans, last at 06:53')).toBeOnTheScreen();
});

it('accepts a scan and its repeats with one decision', async () => {
  await openReview(['06:50'], ['06:52']);

  await pressButton('Accept');
  await pressButton('Accept');

  expect(await screen.findByText('No scans to review')).toBeOnTheScreen();
});

it('shows an illness that only a repeat declares', async () => {
  await openReview(['06:50'], ['06:52', { healthStatus: 'abnormal', healthNote: 'I feel dizzy' }]);

  expect(screen.getByText('Abnormal health · I feel dizzy')).toBeOnTheScreen();
});

it.each([
  ['over 10 minutes later', ['07:01']],
  ['in the other direction', ['06:52', { direction: 'checkOut' }]],
])('asks separately about a scan %s', async (_title, scan) => {
  await openReview(['06:50'], scan);

  expect(screen.getAllByRole('button', { name: 'Accept' })).toHaveLength(2);
});
