const {writeFileSync} = require('node:fs');
const {join, resolve} = require('node:path');
const {buildSync} = require('esbuild');
const {lockfileVersion, packages} = require('../package-lock.json');
const {overrides} = require('../package.json');

const folder = resolve(process.argv[2] ?? join(__dirname, 'dist'));

const writeJson = (name, value) =>
  writeFileSync(join(folder, name), `${JSON.stringify(value, null, 2)}\n`);

const {name, version, engines} = packages.server;
const dependencies = {
  ...packages.domain.dependencies,
  ...packages.server.dependencies,
};
delete dependencies[packages.domain.name];

/** Where Node finds a package from the one at `path`. */
function locate(path, wanted) {
  const nested = `${path && `${path}/`}node_modules/${wanted}`;
  return nested in packages || !path
    ? nested
    : locate(path.replace(/\/?node_modules\/(@[^/]+\/)?[^/]+$/, ''), wanted);
}

/** The part of the repository's lockfile that the server reaches. */
function lockedPackages(root) {
  const reached = new Map([['', root]]);
  for (const [path, entry] of reached) {
    const peers = Object.keys(entry.peerDependencies ?? {}).filter(
      peer => !entry.peerDependenciesMeta?.[peer]?.optional,
    );
    const needs = Object.keys({
      ...entry.dependencies,
      ...entry.optionalDependencies,
    });
    [...needs, ...peers]
      .map(wanted => locate(path, wanted))
      .filter(found => found in packages)
      .forEach(found => reached.set(found, packages[found]));
  }
  return Object.fromEntries(reached);
}

buildSync({
  entryPoints: {
    main: join(__dirname, 'src/main.ts'),
    workbookThread: join(
      __dirname,
      'src/integrations/exports/workbookThread.js',
    ),
  },
  outdir: folder,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
});

const manifest = {name, version, engines, dependencies};
writeJson('package.json', {...manifest, private: true, overrides});
writeJson('package-lock.json', {
  name,
  version,
  lockfileVersion,
  packages: lockedPackages(manifest),
});
console.log(`Built the server in ${folder}`);
