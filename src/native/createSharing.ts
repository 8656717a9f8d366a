import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import FileShare from 'react-native-share';
import type { Sharing, TextFile } from '../services/Sharing';

function getExportDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/exports`;
}

async function deleteSharedFile(): Promise<void> {
  const directory = getExportDirectory();
  if (await BlobUtil.fs.exists(directory)) {
    await BlobUtil.fs.unlink(directory);
  }
}

async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  // On Android the receiving app reads the file after `open` resolves, so the
  // file stays in the cache until the next export or sign-out.
  await deleteSharedFile();
  const directory = getExportDirectory();
  await BlobUtil.fs.mkdir(directory);

  const path = `${directory}/${name}`;
  await BlobUtil.fs.writeFile(path, content, 'utf8');
  await FileShare.open({
    url: encodeURI(`file://${path}`),
    type: mimeType,
    failOnCancel: false,
  });
}

export function createSharing(): Sharing {
  return {
    async shareText(message) {
      await Share.share({ message });
    },
    shareFile,
    deleteSharedFile,
    copyText: text => Clipboard.setString(text),
  };
}
