import type {AppDriver} from '../browser/AppDriver';
import {defineScene, type Scene} from './scene';

async function enterOhmsLaw(
  app: AppDriver,
  voltage: string,
  resistance: string,
): Promise<void> {
  await app.press(app.t('ohmsLaw.title'));
  await app.fill(app.t('quantities.voltage'), voltage);
  await app.fill(app.t('quantities.resistance'), resistance);
}

async function enterSizing(
  app: AppDriver,
  vin: string,
  vout: string,
): Promise<void> {
  await app.press(app.t('divider.title'));
  await app.select(app.t('divider.modes.size'));
  await app.fill(app.t('divider.fields.vin'), vin);
  await app.fill(app.t('divider.fields.vout'), vout);
}

async function enterBandValue(
  app: AppDriver,
  bandCount: number,
  value: string,
): Promise<void> {
  await app.press(app.t('colorCode.title'));
  await app.select(app.t('colorCode.bandCount', {bandCount}));
  await app.fill(app.t('colorCode.valueToBands'), value);
}

async function enterMarking(
  app: AppDriver,
  component: 'resistor' | 'capacitor',
  code: string,
): Promise<void> {
  await app.press(app.t('colorCode.title'));
  await app.select(app.t('colorCode.printed'));
  await app.select(app.t(`colorCode.printedComponents.${component}`));
  await app.fill(app.t('colorCode.marking'), code);
}

function scrollToTop(app: AppDriver): Promise<void> {
  return app.page.getByRole('radio').first().scrollIntoViewIfNeeded();
}

export const TOOL_SCENES: Scene[] = [
  defineScene('ohms-law', 'sample', app => enterOhmsLaw(app, '12', '4k7')),
  defineScene('ohms-law-empty', '', app => enterOhmsLaw(app, '', '')),
  defineScene('ohms-law-invalid', '', app => enterOhmsLaw(app, '0', '12abc')),
  defineScene('ohms-law-extreme', 'sample', app =>
    enterOhmsLaw(app, '888.8G', '8.888p'),
  ),

  defineScene('divider', 'sample', async (app, t) => {
    await app.press(t('divider.title'));
    await app.fill(t('divider.fields.vin'), '12');
    await app.fill('R1', '10k');
    await app.fill('R2', '4k7');
    await scrollToTop(app);
  }),
  defineScene('divider-sizing', 'sample', async app => {
    await enterSizing(app, '12', '3.3');
    await app.fill('R1', '10k');
    await scrollToTop(app);
  }),
  defineScene('divider-pairs', 'sample', async (app, t) => {
    await enterSizing(app, '12', '3.3');
    await app.select(t('divider.known.total'));
    await app.fill(t('divider.fields.total'), '10k');
    await app.page
      .getByText(t('divider.suggestions'))
      .evaluate(element => element.scrollIntoView());
  }),
  defineScene('divider-invalid', '', app => enterSizing(app, '5', '6')),

  defineScene('color-code', 'sample', async app => {
    await enterBandValue(app, 4, '10k');
    await scrollToTop(app);
  }),
  defineScene('color-code-six-bands', 'sample', async app => {
    await enterBandValue(app, 6, '22.2k');
    await scrollToTop(app);
  }),
  defineScene('color-code-inexpressible', '', app =>
    enterBandValue(app, 4, '4.99k'),
  ),
  defineScene('color-code-picker', '', (app, t) =>
    app.press(t('colorCode.title'), t('colorCode.roles.multiplier')),
  ),
  defineScene('color-code-inductor', 'sample', async (app, t) => {
    await app.press(t('colorCode.title'));
    await app.select(t('components.inductor'));
  }),
  defineScene('printed-resistor', '', app =>
    enterMarking(app, 'resistor', '10R'),
  ),
  defineScene('printed-capacitor', 'sample', app =>
    enterMarking(app, 'capacitor', '104K'),
  ),
  defineScene('printed-unknown', '', app =>
    enterMarking(app, 'resistor', '97C'),
  ),

  defineScene('combinations', 'sample', async (app, t) => {
    await app.press(t('combinations.title'));
    await app.fill('R1', '10k');
    await app.fill('R2', '2k2');
    await scrollToTop(app);
  }),
  defineScene('combinations-many', '', async (app, t) => {
    await app.press(t('combinations.title'));
    await app.select(t('components.capacitor'));
    await app.select(t('combinations.parallel'));
    await app.press(...new Array(3).fill(t('combinations.add')));
    await app.fill('C1', '888.8n');
    await app.fill('C2', '888.8p');
    await app.fill('C3', '10k!');
    await scrollToTop(app);
  }),

  defineScene('awg', '', (app, t) => app.press(t('awg.title'))),
  defineScene('awg-scrolled', '', async (app, t) => {
    await app.press(t('awg.title'));
    await app.findControl('40 AWG').scrollIntoViewIfNeeded();
  }),
  defineScene('awg-no-match', '', async (app, t) => {
    await app.press(t('awg.title'));
    await app.fill(t('awg.filter'), '99');
  }),
  defineScene('awg-detail', '', (app, t) =>
    app.press(t('awg.title'), '12 AWG'),
  ),
  defineScene('awg-voltage-drop', '', async (app, t) => {
    await app.press(t('awg.title'), '22 AWG');
    await app.fill(t('awg.length'), '5');
    await app.fill(t('quantities.current'), '10');
    await app.page.getByText(t('awg.overload')).scrollIntoViewIfNeeded();
  }),
];
