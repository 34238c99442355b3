import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {stored} from 'react-native-blob-util';
import Share from 'react-native-share';
import {chooseFile} from '../../src/services/files/chooseFile';
import {removeSharedFiles, shareFile} from '../../src/services/files/shareFile';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

const file = {name: 'return-visits.csv', mimeType: 'text/csv', text: 'Name\nMaría'};

beforeEach(() => {
  stored.clear();
  jest.useFakeTimers();
});

test('a shared file is there for the share sheet, and gone afterwards, also when sharing fails', async () => {
  let offered;
  Share.open.mockImplementationOnce(async ({url}) => (offered = stored.get(url.replace('file://', ''))));
  await shareFile(file);
  Share.open.mockRejectedValueOnce(new Error('No app'));
  await expect(shareFile(file)).rejects.toThrow();
  await jest.runAllTimersAsync();
  expect([offered, stored.size]).toEqual([file.text, 0]);
});

test('a shared file that outlived the app is removed at the next start', async () => {
  await shareFile(file);
  expect(stored.size).toBe(1);
  await removeSharedFiles();
  expect(stored.size).toBe(0);
});

test('a chosen file is read as bytes, and leaves no copy', async () => {
  stored.set('/inbox/my calls.csv', file.text).set('/cache/1/import', file.text);
  pick.mockResolvedValueOnce([{uri: 'file:///inbox/my%20calls.csv', size: 11}]);
  keepLocalCopy.mockResolvedValueOnce([{status: 'success', localUri: 'file:///cache/1/import'}]);
  const chosen = await chooseFile();
  expect(Buffer.from(await chosen.read()).toString()).toBe(file.text);
  await chosen.release();
  expect(stored.size).toBe(0);
});

test('backing out of the picker is no failure', async () => {
  pick.mockRejectedValueOnce(Object.assign(new Error(), {code: 'OPERATION_CANCELED'}));
  expect(await chooseFile()).toBeNull();
});
