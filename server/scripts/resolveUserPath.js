import path from 'node:path';

/** Resolves `userPath` against the directory in which npm was started, not that of `--prefix`. */
export function resolveUserPath(userPath) {
  return path.resolve(process.env.INIT_CWD ?? '', userPath);
}
