import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { photoCache } from '@/device/photoCache';
import { photoBucket } from '@/lib/supabase/photos';
import { scanOnServer } from '@/lib/supabase/scan';
import { changeDeviceSettings } from '@/stores/deviceSettingsStore';
import { signOut } from '@/stores/signOut';
import { EXAMPLE_SCAN } from '../../dev/sandbox/scanService';
import { memoryBucket } from '../fakes/memoryPhotos';
import {
  killApp,
  launchApp,
  openWalletWith,
  PASSPHRASE,
  press,
  sampleCard,
  screen,
  setAppState,
  setOnline,
  setUpDevice,
  type,
} from './app';

jest.mock('@/lib/supabase/scan', () => ({ scanOnServer: jest.fn() }));
jest.mock('@/lib/supabase/photos', () => ({ photoBucket: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-camera', () => {
  const { Component, createElement } = jest.requireActual('react');
  class CameraView extends Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => ({ uri: mockPlainFile() });
    render = () => createElement('CameraView', { ...this.props, testID: 'camera' });
  }
  return {
    CameraView,
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  };
});
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => ({ uri: mockPlainFile(), base64: btoa('the shrunk photo') });
  const image = { width: 3024, height: 4032, saveAsync, release() {} };
  const context = {
    crop: () => context,
    resize: () => context,
    renderAsync: async () => image,
    release() {},
  };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

const plainFolder = () => new Directory(Paths.cache, 'Camera');

function mockPlainFile() {
  const file = new File(plainFolder(), `${crypto.randomUUID()}.jpg`);
  file.create({ intermediates: true });
  return file.uri;
}

const camera = () => screen.queryByTestId('camera', { includeHiddenElements: true });
let bucket;

beforeEach(() => {
  bucket = memoryBucket();
  photoBucket.mockReturnValue(bucket);
  scanOnServer.mockReset().mockResolvedValue(EXAMPLE_SCAN);
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false });
  Camera.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
});

async function openScanner() {
  await openWalletWith();
  await press('Scan');
  await press('Continue');
}

test('acceptance 8: a photo pre-fills the form, and if kept opens offline from an encrypted file until sign-out', async () => {
  await openScanner();
  await press('Turn the torch on');
  expect(camera()).toHaveProp('enableTorch', true);
  expect(camera()).not.toHaveProp('onBarcodeScanned');
  await press('Take photo');

  await screen.findByText('The PIN was hard to read. Check the card.');
  for (const value of ['Bookshop', '6035718800421937', '4B21', '50.00'])
    expect(screen.getByDisplayValue(value)).toBeOnTheScreen();
  expect(plainFolder().list()).toEqual([]);
  await press('Keep the photo', 'switch');
  await press('Save card');
  await waitFor(() => expect(bucket.objects.size).toBe(1));
  const [id, ...others] = await photoCache.ids();
  expect(others).toEqual([]);
  expect(String.fromCharCode(...(await photoCache.read(id)))).not.toContain('shrunk');

  await killApp();
  await setOnline(false);
  bucket.objects.clear();
  launchApp();
  await press(/^Bookshop, /);
  await press('Photo of the card');
  expect((await screen.findByLabelText('Photo of the card')).props.source.uri).toContain(
    btoa('the shrunk photo'),
  );

  await act(signOut);
  expect(await photoCache.ids()).toEqual([]);
});

test('a denied camera links to Settings, and starts on the return from there', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await openScanner();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await setAppState('background');
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await setAppState('active');
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a photo picked while app lock covers the app is not lost, and the camera is off meanwhile', async () => {
  let pick;
  launchImageLibraryAsync.mockReturnValue(new Promise((resolve) => (pick = resolve)));
  await openScanner();
  await changeDeviceSettings({ appLock: true });
  // `press` would wait for the picker to close.
  fireEvent.press(await screen.findByRole('button', { name: 'Choose a photo' }));
  await setAppState('background');
  await setAppState('active');
  expect(camera()).toBeNull();
  await act(async () => pick({ assets: [{ uri: mockPlainFile() }] }));
  await type('Vault passphrase', PASSPHRASE);
  await press('Unlock');
  expect(await screen.findByDisplayValue('4B21')).toBeOnTheScreen();
});

test('a full free wallet is sent to Upgrade before the camera is asked for', async () => {
  await setUpDevice(Array(10).fill(sampleCard()));
  await changeDeviceSettings({ scanNoticeSeen: true });
  launchApp('/card/scan');
  await screen.findByText('Restore purchases');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
