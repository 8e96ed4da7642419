import type {TFunction} from 'i18next';
import type {AppDriver} from '../browser/AppDriver';

/** One state of the app, and the way to it from Home. */
export interface Scene {
  name: string;
  /** The preview's URL parameters. */
  query: string;
  navigate: (app: AppDriver, t: TFunction) => Promise<unknown>;
}

export function defineScene(
  name: string,
  query: string,
  navigate: Scene['navigate'] = async () => {},
): Scene {
  return {name, query, navigate};
}

/** Covers a sheet's entry and the delay before a skeleton appears. */
const ANIMATION_MS = 600;

export async function openScene(
  app: AppDriver,
  previewUrl: string,
  scene: Scene,
  fontScale = 1,
): Promise<void> {
  const scaleParameter = fontScale === 1 ? '' : `&fontScale=${fontScale}`;
  await app.page.goto(
    `${previewUrl}?${scene.query}&language=${app.language}${scaleParameter}`,
  );
  await app.page.getByRole('heading').first().waitFor();
  await scene.navigate(app, app.t);
  await app.page.waitForTimeout(ANIMATION_MS);
}
