import { AppError } from '../../../functions/domain/errors.js';

/** Writes a profile's files until it is closed, so a late download cannot outlive a sign-out. */
export function createFileWriter(files, profileId) {
  const pendingWrites = new Set();
  let isClosed = false;

  return {
    /** Takes the options of `files.writeFile` without `profileId`, and resolves to the URI. */
    async writeFile(options) {
      if (isClosed) {
        throw new AppError('unauthenticated', `${options.name} arrived after its workspace closed`);
      }
      const write = files.writeFile({ ...options, profileId });
      pendingWrites.add(write);
      return write.finally(() => pendingWrites.delete(write));
    },

    async close() {
      isClosed = true;
      await Promise.allSettled(pendingWrites);
    },
  };
}
