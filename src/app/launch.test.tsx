import { render, screen } from '@testing-library/react-native';
import { createAttendanceFields } from '../../test/attendanceFactories';
import { renderApp } from '../../test/renderApp';
import { App } from './App';

it('shows the cached home screen while no request is answered', async () => {
  const { device } = await renderApp({
    prepare: ({ api, userId }) => api.saveRecord('attendance', createAttendanceFields({ userId })),
  });
  screen.unmount();
  device.httpAdapter = () => new Promise(() => {});

  render(<App device={device} />);

  expect(await screen.findByRole('button', { name: /Check out/ })).toBeEnabled();
});
