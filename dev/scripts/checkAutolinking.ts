// Checks that every dependency with native code is linked on both platforms.
import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {dependencies} from '../../package.json';

interface CliConfig {
  dependencies: Partial<
    Record<string, {platforms: {android?: unknown; ios?: unknown}}>
  >;
}

const config: CliConfig = JSON.parse(
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config'],
    {encoding: 'utf8'},
  ),
);
const nativePackages = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);
const unlinkedPackages = nativePackages.filter(name => {
  const platforms = config.dependencies[name]?.platforms;
  return !platforms?.android || !platforms.ios;
});

if (unlinkedPackages.length > 0) {
  throw new Error(
    `not linked on both platforms: ${unlinkedPackages.join(', ')}`,
  );
}
console.log(
  `${nativePackages.length} native packages are linked on Android and iOS`,
);
