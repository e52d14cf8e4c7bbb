import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareSheet } from '@/lib/device/shareSheet';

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
    static downloadFileAsync = jest.fn();
    uri: string;
    constructor(directory: { uri: string }, name: string) {
      this.uri = `${directory.uri}/${name}`;
    }
  },
}));

const downloadFile = jest.mocked(File.downloadFileAsync);
const label = {
  url: 'https://api.example/label',
  headers: { Authorization: 'Bearer token' },
  fileName: 'label.pdf',
};

it('opens the system sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareText('Hello');

  expect(share).toHaveBeenCalledWith({ message: 'Hello' });
});

it('downloads a PDF with the headers and shares the local file', async () => {
  downloadFile.mockImplementation(async (_url, destination) => destination as File);

  await shareSheet.sharePdf(label);

  expect(downloadFile.mock.calls).toMatchObject([[label.url, {}, { headers: label.headers }]]);
  expect(jest.mocked(shareAsync).mock.calls).toMatchObject([
    ['file:///cache/shared/label.pdf', { mimeType: 'application/pdf' }],
  ]);
});

it('shares nothing when the download fails', async () => {
  downloadFile.mockRejectedValue(new Error('UnableToDownload'));

  await expect(shareSheet.sharePdf(label)).rejects.toThrow('UnableToDownload');

  expect(shareAsync).not.toHaveBeenCalled();
});

it('deletes the downloads', () => {
  shareSheet.deleteSharedFiles();

  expect(mockDirectory.delete).toHaveBeenCalled();
});
