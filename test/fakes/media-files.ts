/**
 * An in-memory directory in which a file's content is its digest. A download stores the digest
 * that its URL names, unless a test replaces `download`.
 */
export function createFakeMediaFiles() {
  const digests = new Map();
  return {
    digests,
    list: async () => [...digests.keys()],
    getUri: async (name) => `file:///media/${name}`,
    download: jest.fn(async (url, name) => {
      digests.set(name, url.split('sha256=')[1]);
    }),
    computeSha256: async (name) => digests.get(name),
    async rename(name, newName) {
      digests.set(newName, digests.get(name));
      digests.delete(name);
    },
    remove: async (name) => void digests.delete(name),
    getBundledUri: async (assetModule) => `file:///bundle/${assetModule}`,
  };
}
