import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createMemberFields } from '../../../test/factories';
import { createProblemResponse } from '../../../test/FakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const removedAt = '2027-01-05T00:00:00+00:00';

async function renderMembers(...members) {
  const app = await renderApp({ role: 'admin' });
  const records = members.map(fields => app.api.saveRecord('member', createMemberFields(fields)));
  await app.pushInvalidation();
  await pressButton(/Members/);
  return { ...app, records };
}

it.each(['nguyen van', '5555-0001', '대한'])('finds a member by "%s"', async text => {
  await renderMembers(
    { name: 'Nguyễn Văn An', phone: '+821055550001', crew: '대한건설' },
    { name: 'Park Jiho' },
  );

  fireEvent.changeText(screen.getByLabelText('Search name, crew or phone'), text);

  expect(screen.getByText('Nguyễn Văn An')).toBeOnTheScreen();
  expect(screen.queryByText('Park Jiho')).toBeNull();
});

it('lists a removed member, and no deleted account, under Former', async () => {
  await renderMembers(
    { removedAt, removalReason: 'removed' },
    { name: '', removedAt, removalReason: 'accountDeleted' },
  );
  expect(screen.queryByText('Park Jiho')).toBeNull();

  await userEvent.press(screen.getByText('Former 1'));

  expect(screen.getByText('Park Jiho')).toBeOnTheScreen();
});

it('offers no role change for a member without a phone', async () => {
  await renderMembers({ phone: null });

  await pressButton(/Park Jiho/);

  expect(screen.getByText('Remove from site')).toBeOnTheScreen();
  expect(screen.queryByText('Make administrator')).toBeNull();
});

it('warns of a name that a member already has', async () => {
  await renderMembers({ name: 'Park Jiho' });
  await pressButton('Add by name');

  fireEvent.changeText(screen.getByLabelText('Name'), 'park jiho');

  expect(screen.getByText(/A member already has this name/)).toBeOnTheScreen();
});

it('requires an answer about consent for a member added by name', async () => {
  const { api } = await renderMembers();
  await pressButton('Add by name');
  fireEvent.changeText(screen.getByLabelText('Name'), '박영감');

  await pressButton('Add member');

  expect(screen.getByText('Choose one')).toBeOnTheScreen();
  expect(api.getRequests('POST /members')).toEqual([]);
});

it('saves the typed name on the newer version after a conflict', async () => {
  const { api, records } = await renderMembers({});
  const route = `PUT /members/${records[0].id}/profile`;
  await pressButton(/Park Jiho/);
  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('Name'), '박지호');
  const { version } = api.saveRecord('member', { ...records[0], crew: '대한건설' });
  api.setHandler(route, () => createProblemResponse(409, 'stale_version'));
  await pressButton('Save');
  await screen.findByText(/Someone else changed this/);

  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests(route)[1].body).toMatchObject({ name: '박지호', version }),
  );
});

describe('adding a phone number', () => {
  async function submitPhone(phone) {
    await pressButton(/Park Jiho/);
    await pressButton('Add phone number');
    fireEvent.changeText(screen.getByLabelText('Mobile number'), phone);
    await pressButton('Save');
  }

  it('is not offered for a member who has one', async () => {
    await renderMembers({});

    await pressButton(/Park Jiho/);

    expect(screen.queryByText('Add phone number')).toBeNull();
  });

  it('sends no incomplete number', async () => {
    const { api, records } = await renderMembers({ phone: null });

    await submitPhone('010-1234');

    expect(screen.getByText(/Enter a Korean mobile number/)).toBeOnTheScreen();
    expect(api.getRequests(`PUT /members/${records[0].id}/phone`)).toEqual([]);
  });

  it('explains a number that is in use', async () => {
    const { api, records } = await renderMembers({ phone: null });
    const route = `PUT /members/${records[0].id}/phone`;
    api.setHandler(route, () => createProblemResponse(409, 'phone_in_use'));

    await submitPhone('010-1234-5678');

    expect(await screen.findByText(/has already joined a site/)).toBeOnTheScreen();
  });
});

it("does not address an administrator as the holder of a member's credentials", async () => {
  await renderMembers({ name: 'Li Wei', phone: null });

  await pressButton(/Li Wei/);

  expect(screen.getAllByText('Not added')).toHaveLength(2);
});
