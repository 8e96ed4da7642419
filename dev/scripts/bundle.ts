// Builds the release bundle and Hermes bytecode of both platforms into build/bundles.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative, sep} from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE =
  /^(dev|test)\/|^node_modules\/(react-native-web|sql\.js)\//;

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const paths = sources.map(source =>
    relative('.', source).replaceAll(sep, '/'),
  );
  if (!paths.includes('src/App.tsx')) {
    throw new Error(`source map ${sourceMapPath} does not list src/App.tsx`);
  }
  const developmentPaths = paths.filter(path => DEVELOPMENT_SOURCE.test(path));
  if (developmentPaths.length > 0) {
    throw new Error(`release bundle contains ${developmentPaths.join(', ')}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {stdio: 'inherit'},
  );
  assertNoDevelopmentSources(`${bundlePath}.map`);
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}
