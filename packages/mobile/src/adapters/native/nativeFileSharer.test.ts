import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { nativeFileSharer } from './nativeFileSharer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = {
  fileName: 'Spot #1.ics',
  mimeType: 'text/calendar',
  content: 'BEGIN:VCALENDAR',
};

beforeEach(() => jest.clearAllMocks());

test('writes the content to the cache directory', async () => {
  await nativeFileSharer.shareFile(file);

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/Spot #1.ics',
    'BEGIN:VCALENDAR',
    'utf8'
  );
});

test('shares an encoded file URI without failing on cancel', async () => {
  await nativeFileSharer.shareFile(file);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/Spot%20%231.ics',
    type: 'text/calendar',
    failOnCancel: false,
  });
});

test('opens no share sheet when the write fails', async () => {
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(nativeFileSharer.shareFile(file)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});
