import { screen } from '@testing-library/react-native';
import { createRefusedScanFields } from '../../../test/attendanceFactories';
import { createMemberFields } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

it('mentions refused scans once on Admin home', async () => {
  await renderApp({
    role: 'admin',
    prepare({ api }) {
      const { userId } = api.saveRecord('member', createMemberFields({ eduCertFileId: 'file' }));
      api.saveRecord('refusedScan', createRefusedScanFields({ userId, direction: 'checkOut' }));
    },
  });

  expect(screen.getAllByText(/Refused scans/)).toHaveLength(1);
});
