// Captures every scene in every configuration into build/screenshots.
// --scene and --configuration take regular expressions that select fewer.
import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';
import {chromium, type Browser} from '@playwright/test';
import {LANGUAGES} from '../../src/models/settings';
import {AppDriver} from '../browser/AppDriver';
import {getChromiumOptions} from '../browser/chromium';
import {startBuiltPreview} from '../browser/startPreview';
import {openScene, type Scene} from './scene';
import {SCENES} from './scenes';

const OUTPUT_DIRECTORY = 'build/screenshots';

const DISPLAYS = [
  {name: '320', viewport: {width: 320, height: 640}, fontScale: 1},
  {name: '390', viewport: {width: 390, height: 844}, fontScale: 1},
  {name: '390-large-text', viewport: {width: 390, height: 844}, fontScale: 2},
  {name: 'tablet', viewport: {width: 820, height: 1180}, fontScale: 1},
];
const CONFIGURATIONS = LANGUAGES.flatMap(language =>
  DISPLAYS.map(display => ({
    ...display,
    language,
    name: `${language}-${display.name}`,
  })),
);

type Configuration = (typeof CONFIGURATIONS)[number];

async function captureScene(
  browser: Browser,
  previewUrl: string,
  scene: Scene,
  {name, viewport, language, fontScale}: Configuration,
): Promise<void> {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
  });
  page.on('pageerror', error =>
    console.error(`${name}/${scene.name}: ${error.message}`),
  );
  try {
    await openScene(
      new AppDriver(page, language),
      previewUrl,
      scene,
      fontScale,
    );
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}/${scene.name}.png`,
    });
  } catch (error) {
    console.error(`${name}/${scene.name} failed:`, error);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const {values} = parseArgs({
    options: {
      scene: {type: 'string', default: ''},
      configuration: {type: 'string', default: ''},
    },
  });
  const jobs = CONFIGURATIONS.filter(({name}) =>
    name.match(values.configuration),
  ).flatMap(configuration =>
    SCENES.filter(({name}) => name.match(values.scene)).map(scene => ({
      scene,
      configuration,
    })),
  );
  const preview = await startBuiltPreview();
  const browser = await chromium.launch(getChromiumOptions());

  // The workers share one iterator, so each job runs once.
  const pendingJobs = jobs.values();
  async function runWorker(): Promise<void> {
    for (const {scene, configuration} of pendingJobs) {
      await captureScene(browser, preview.url, scene, configuration);
    }
  }
  await Promise.all(Array.from({length: availableParallelism()}, runWorker));

  await browser.close();
  await preview.close();
  console.log(`Ran ${jobs.length} captures into ${OUTPUT_DIRECTORY}`);
}

captureScreenshots();
