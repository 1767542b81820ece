import { fireEvent, screen } from '@testing-library/react-native';
import { createAttendanceFields } from '../../../test/attendanceFactories';
import { createMemberFields } from '../../../test/factories';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

/** Opens the list on a site with 300 missing certificates and one missing check-out. */
async function openLargeSiteList() {
  await renderApp({
    role: 'admin',
    prepare({ api }) {
      const members = Array.from({ length: 300 }, (_, index) =>
        createMemberFields({ name: `Worker ${100 + index}` }),
      );
      members.forEach(member => api.saveRecord('member', member));
      api.saveRecord(
        'attendance',
        createAttendanceFields({ userId: members[0].userId, date: '2027-01-08' }),
      );
    },
  });
  await pressButton(/Needs attention/);
}

it('shows three rows of a long category, and the categories after it', async () => {
  await openLargeSiteList();

  expect(await screen.findByText('No check-out · 1')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Worker \d+$/)).toHaveLength(3);
});

it('finds a worker in a long category by name', async () => {
  await openLargeSiteList();
  await pressButton(/Show all 300/);

  fireEvent.changeText(await screen.findByLabelText('Search this list'), 'worker399');

  expect(await screen.findByText('Worker 399')).toBeOnTheScreen();
});

it('shows no entry on Admin home while nothing needs attention', async () => {
  await renderApp({ role: 'admin' });

  expect(screen.queryByText('Needs attention')).toBeNull();
});
