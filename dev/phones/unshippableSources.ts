import {relative} from 'node:path';

const NOT_FOR_PHONES = /^(dev|test|server|node_modules\/@vereda\/server)\//;

/** Of a source map's absolute paths, those that must never reach a phone. */
export function unshippableSources(sources: string[], root: string) {
  const paths = sources.map(source => relative(root, source));
  if (!paths.includes('index.js')) {
    throw new Error("The source map's paths do not lead to this project");
  }
  return paths.filter(path => NOT_FOR_PHONES.test(path));
}
