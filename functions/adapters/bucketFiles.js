/** File store: `save(path, bytes, mime)`, `read(path)` and `remove(path)`. No file gets a link. */
export const createBucketFiles = (bucket) => ({
  save: (path, bytes, mime) =>
    bucket().file(path).save(bytes, { contentType: mime, resumable: false }),
  read: async (path) => (await bucket().file(path).download())[0],
  remove: (path) => bucket().file(path).delete({ ignoreNotFound: true }),
});
