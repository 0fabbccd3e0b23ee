import { Providers } from '../support/app';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Button } from '../../src/components';
import { PhotosField } from '../../src/components/form/PhotosField';
import { useAppForm } from '../../src/hooks/useAppForm';
import { server } from '../support/server';

const mockResize = jest.fn();
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///big.heic', width: 3000, height: 4000 }],
  })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({
        saveAsync: async () => ({ uri: 'file:///small.jpg' }),
      }),
    }),
  },
}));

const WAIT = 'Wait for the upload to finish';
const fileUrl = '/api/files/1';
const sent = jest.fn();
const press = async label =>
  fireEvent.press(await screen.findByLabelText(label));

function Form() {
  const form = useAppForm({ defaults: { photos: [] } });
  return (
    <>
      <PhotosField
        control={form.control}
        name="photos"
        label="Photos"
        max={1}
        optional
      />
      <Button label="Send" onPress={form.submit(sent)} />
    </>
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<Form />, { wrapper: Providers });
});

test('a denied camera leads to the gallery, whose photo is shrunk and sent', async () => {
  server.answer('POST /files', { data: { fileUrl } });
  await press('Camera');
  await screen.findByText(/Pick a photo from the gallery/);
  await press('Gallery');
  await screen.findByLabelText('Attachment 1');
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  await press('Send');
  await waitFor(() => expect(sent).toHaveBeenCalledWith({ photos: [fileUrl] }));
});

test('a failed upload is tried again without picking again', async () => {
  await press('Gallery');
  await screen.findByText(/You are offline/);
  server.answer('POST /files', { data: { fileUrl } });
  await press('Try again');
  await screen.findByLabelText('Attachment 1');
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

test('the form waits for an upload, and stops saying so once it is done', async () => {
  let finish;
  server.answer('POST /files', () => new Promise(done => (finish = done)));
  await press('Gallery');
  await screen.findByText('Uploading');
  await press('Send');
  await screen.findByText(WAIT);
  expect(sent).not.toHaveBeenCalled();

  finish({ data: { fileUrl } });
  await screen.findByLabelText('Remove Attachment 1');
  await waitFor(() => expect(screen.queryByText(WAIT)).toBeNull());
});
