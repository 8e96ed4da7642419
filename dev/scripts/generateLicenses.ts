// Writes the notices that the Licenses screen shows. Run after changing a dependency.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dependencies} from '../../package.json';

const FONTS = [
  {name: 'Inter', path: 'src/assets/fonts/Inter-OFL.txt'},
  {name: 'JetBrains Mono', path: 'src/assets/fonts/JetBrainsMono-OFL.txt'},
];

/** Joins hard-wrapped lines, so that the text reflows on a phone. */
function readLicenseText(path: string): string {
  return readFileSync(path, 'utf8')
    .replaceAll('\r', '')
    .replace(/^[-=]{4,}\n/gm, '')
    .replace(/(?<=\S) *\n *(?=\S)/g, ' ')
    .trim();
}

function readPackageNotice(name: string) {
  const directory = `node_modules/${name}`;
  const {license} = JSON.parse(
    readFileSync(`${directory}/package.json`, 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readLicenseText(`${directory}/${fileName}`)
    : `Distributed under the ${license} license.`;
  return {name, license, text};
}

const notices = [
  ...FONTS.map(({name, path}) => ({
    name,
    license: 'OFL-1.1',
    text: readLicenseText(path),
  })),
  ...Object.keys(dependencies).map(readPackageNotice),
];
writeFileSync(
  'src/assets/data/licenses.json',
  `${JSON.stringify(notices, null, 2)}\n`,
);
