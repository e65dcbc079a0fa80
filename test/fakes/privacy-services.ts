export function createFakePrivacyServices() {
  const exportFiles = {
    /** The last export, as `{ fileName, json }`, until it is cleared. */
    file: null,
    share: jest.fn(async (fileName, json) => void (exportFiles.file = { fileName, json })),
    clear: async () => void (exportFiles.file = null),
  };
  return { exportFiles, clearImageCaches: jest.fn(async () => {}) };
}
