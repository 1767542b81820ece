import { screen, userEvent, waitFor } from '@testing-library/react-native';

export function createPickedPhoto(size = 1000) {
  return { uri: 'file:///caches/picked.jpg', mime: 'image/jpeg', size };
}

/** Adds `photos` from the gallery to the photo field on screen. */
export async function pickPhotos(device, photos = [createPickedPhoto()]) {
  device.photoPicker.pickPhotos.mockResolvedValueOnce(photos);
  await userEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  await userEvent.press(screen.getByRole('button', { name: /Choose from gallery/ }));
  await waitFor(() => expect(screen.queryByText('Choose from gallery')).toBeNull());
}
