import { Providers } from '../support/app';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { QrScanner } from '../../src/components/organisms/QrScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: props =>
    require('react').createElement('Camera', { ...props, testID: 'camera' }),
}));

function open(granted) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const props = { onScan: jest.fn(), onTrouble: jest.fn() };
  render(<QrScanner {...props} />, { wrapper: Providers });
  return props;
}

test('reports a code once, however many frames hold it', async () => {
  const { onScan } = open(true);
  const camera = await screen.findByTestId('camera');
  for (const data of ['first', 'first', 'second']) {
    fireEvent(camera, 'barcodeScanned', { data });
  }
  expect(onScan.mock.calls).toEqual([['first']]);
});

test('lights the torch', async () => {
  open(true);
  fireEvent.press(await screen.findByLabelText('Turn the torch on'));
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);
});

test('reports a denied camera, and opens none', async () => {
  const { onTrouble } = open(false);
  await waitFor(() => expect(onTrouble).toHaveBeenCalledWith('denied'));
  expect(screen.queryByTestId('camera')).toBeNull();
});
