import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import FileShare from 'react-native-share';
import { createSharing } from '../../src/native/createSharing';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const FILE = {
  name: 'My journal.md',
  mimeType: 'text/markdown',
  content: '# Café 🚀',
};
const sharing = createSharing();

test('writes a shared file as UTF-8', async () => {
  await sharing.shareFile(FILE);
  expect(BlobUtil.fs.writeFile).toHaveBeenLastCalledWith(
    '/cache/exports/My journal.md',
    FILE.content,
    'utf8',
  );
});

test('opens the share sheet with the file URL, allowing dismissal', async () => {
  await sharing.shareFile(FILE);
  expect(FileShare.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/exports/My%20journal.md',
    type: 'text/markdown',
    failOnCancel: false,
  });
});

test('deletes the previous export', async () => {
  BlobUtil.fs.exists.mockResolvedValueOnce(true);
  await sharing.shareFile(FILE);
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/exports');
});

test('deletes nothing when no file was shared', async () => {
  BlobUtil.fs.unlink.mockClear();
  await sharing.deleteSharedFile();
  expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await sharing.shareText('Raise the price');
  expect(share).toHaveBeenCalledWith({ message: 'Raise the price' });
});

test('copies text to the clipboard', () => {
  sharing.copyText('Raise the price');
  expect(Clipboard.setString).toHaveBeenCalledWith('Raise the price');
});
