import {existsSync, readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';
import {dependencies, version} from '../../package.json';
import licenses from '../../src/assets/data/licenses.json';
import {fonts} from '../../src/theme/typography';

const FONT_FILES = Object.values(fonts).map(family => `${family}.ttf`);

function readText(path) {
  return readFileSync(path, 'utf8');
}

function readAndroidXml(path) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => name.startsWith('uses-') || name === 'exclude',
  });
  return parser.parse(readText(`android/app/src/${path}`));
}

test('the entry point imports the random values polyfill first', () => {
  expect(/^import .*/m.exec(readText('index.js'))[0]).toBe(
    "import 'react-native-get-random-values';",
  );
});

test.each(FONT_FILES)('the font %s ships as an asset', fileName => {
  expect(existsSync(`src/assets/fonts/${fileName}`)).toBe(true);
});

test('the Licenses screen lists every dependency', () => {
  expect(licenses.map(notice => notice.name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

describe('Android', () => {
  const {manifest} = readAndroidXml('main/AndroidManifest.xml');
  const gradle = readText('android/app/build.gradle');

  test('asks only for the camera', () => {
    expect(manifest['uses-permission']).toEqual([
      {name: 'android.permission.CAMERA'},
    ]);
  });

  test('does not require a camera', () => {
    expect(manifest['uses-feature']).toContainEqual({
      name: 'android.hardware.camera',
      required: 'false',
    });
  });

  test.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'removes %s from release builds',
    name => {
      expect(
        readAndroidXml('release/AndroidManifest.xml').manifest[
          'uses-permission'
        ],
      ).toContainEqual({name: `android.permission.${name}`, node: 'remove'});
    },
  );

  test('excludes its files from cloud backup', () => {
    const rules = readAndroidXml('main/res/xml/data_extraction_rules.xml')[
      'data-extraction-rules'
    ];

    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    expect(rules['cloud-backup'].exclude).toContainEqual({
      domain: 'file',
      path: '.',
    });
  });

  test('has an adaptive launcher icon', () => {
    expect(
      readAndroidXml('main/res/mipmap-anydpi-v26/ic_launcher.xml')[
        'adaptive-icon'
      ].foreground.drawable,
    ).toBe('@drawable/ic_launcher_foreground');
  });

  test('signs releases from Gradle properties, never with the debug key', () => {
    expect(gradle).toContain('storeFile file(STOCKOHM_STORE_FILE)');
    expect(gradle).not.toContain('signingConfigs.debug');
  });

  test('packages the fonts', () => {
    expect(gradle).toContain('main.assets.srcDirs += "../../src/assets"');
  });

  test("has the app's version", () => {
    expect(gradle).toContain(`versionName "${version}"`);
  });

  test('sets the screens fragment factory before restoring the activity', () => {
    expect(
      readText('android/app/src/main/java/com/stockohm/app/MainActivity.kt'),
    ).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  });

  test('forces night mode', () => {
    expect(
      readText('android/app/src/main/java/com/stockohm/app/MainApplication.kt'),
    ).toContain('MODE_NIGHT_YES');
  });
});

describe('iOS', () => {
  const info = plist.parse(readText('ios/Stockohm/Info.plist'));
  const project = readText('ios/Stockohm.xcodeproj/project.pbxproj');
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  test('is dark and in both languages', () => {
    expect(info).toMatchObject({
      UIUserInterfaceStyle: 'Dark',
      CFBundleLocalizations: ['en', 'pt'],
    });
  });

  test('explains only the camera and the photo library', () => {
    expect(usageKeys).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(['en', 'pt'])('has the usage texts in %s', language => {
    expect(
      readText(`ios/Stockohm/${language}.lproj/InfoPlist.strings`).match(
        /NS\w+/g,
      ),
    ).toEqual(usageKeys);
  });

  test('registers every font', () => {
    expect(info.UIAppFonts).toEqual([...FONT_FILES, 'MaterialDesignIcons.ttf']);
  });

  test.each([...FONT_FILES, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
    'bundles %s',
    fileName => {
      expect(project).toContain(`/* ${fileName} in Resources */,`);
    },
  );

  test("has the app's version", () => {
    expect(project).toContain(`MARKETING_VERSION = ${version};`);
  });

  test('sets up the camera permission after preparing the project', () => {
    expect(readText('ios/Podfile')).toMatch(
      /react-native-permissions\/scripts\/setup\.rb[^]*prepare_react_native_project![^]*setup_permissions\(\['Camera'\]\)/,
    );
  });

  test('declares no tracking, and its use of disk space', () => {
    expect(
      plist.parse(readText('ios/Stockohm/PrivacyInfo.xcprivacy')),
    ).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        expect.objectContaining({
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
        }),
      ]),
    });
  });
});
