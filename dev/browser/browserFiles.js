/** The `files` service on the browser's file chooser and downloads. */
export const browserFiles = {
  pickFiles() {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
    return new Promise((resolve) => {
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve([...input.files].map((file) => ({ name: file.name, sizeBytes: file.size, formDataPart: file })));
      input.click();
    });
  },

  async shareFile({ name, mimeType, bytes }) {
    const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    URL.revokeObjectURL(url);
  },

  deleteSharedFiles() {},
};
