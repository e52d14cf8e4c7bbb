import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareSheet } from '@/lib/device/shareSheet';

const mockWrite = jest.fn();
const mockDirectory = {
  uri: 'file:///cache/shared',
  exists: true,
  create: jest.fn(),
  delete: jest.fn(),
};

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: function Directory() {
    return mockDirectory;
  },
  File: class {
    write = mockWrite;
    uri: string;
    constructor(directory: { uri: string }, name: string) {
      this.uri = `${directory.uri}/${name}`;
    }
  },
}));

it('opens the system sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareText('Hello');

  expect(share).toHaveBeenCalledWith({ message: 'Hello' });
});

it('saves a PDF and shares the local file', async () => {
  const bytes = new Uint8Array([0x25, 0x50, 0x44, 0x46]);

  await shareSheet.sharePdf('label.pdf', bytes);

  expect(mockWrite).toHaveBeenCalledWith(bytes);
  expect(jest.mocked(shareAsync).mock.calls).toMatchObject([
    ['file:///cache/shared/label.pdf', { mimeType: 'application/pdf' }],
  ]);
});

it('deletes the downloads', () => {
  shareSheet.deleteSharedFiles();

  expect(mockDirectory.delete).toHaveBeenCalled();
});
