import { nativeSharing } from '../../../../test/phone/expoModules';
import { File } from 'expo-file-system';
import { fileSharer } from './fileSharer';
import { system } from './system';

const PDF_BYTES = [0x25, 0x50, 0x44, 0x46, 0xff];

async function shareFile(fileName: string): Promise<File> {
  await fileSharer.sharePdf(fileName, new Uint8Array(PDF_BYTES).buffer);
  return new File(nativeSharing.shareAsync.mock.lastCall[0]);
}

test('the share sheet gets a PDF file with the given name and bytes', async () => {
  const file = await shareFile('june.pdf');
  expect(nativeSharing.shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/june\.pdf$/),
    { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  );
  expect([...file.bytesSync()]).toEqual(PDF_BYTES);
});

test('sharing a file deletes the previous one', async () => {
  const previousFile = await shareFile('may.pdf');
  await shareFile('june.pdf');
  expect(previousFile.exists).toBe(false);
});

test('a wipe deletes the shared file', async () => {
  const file = await shareFile('june.pdf');
  await system.deleteAllFiles();
  expect(file.exists).toBe(false);
});
