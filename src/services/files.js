/** Picks and shares files through the system's dialogs. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

export const files = {
  /** @returns {Promise<{ name: string, sizeBytes?: number, formDataPart: unknown }[]>} Empty when cancelled. */
  async pickFiles() {
    // No type filter: Android file providers report CSV files under many MIME types.
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ name, size, uri, mimeType }) => ({
      name,
      sizeBytes: size,
      formDataPart: { uri, name, type: mimeType ?? 'application/octet-stream' },
    }));
  },

  /** @param {{ name: string, mimeType: string, bytes: Uint8Array }} content */
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(getSharedDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  /** Deletes what `shareFile` wrote. The receiving app may still be reading a file when the share sheet closes. */
  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
