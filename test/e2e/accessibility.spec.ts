import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {AppDriver} from '../../dev/browser/AppDriver';
import {openScene} from '../../dev/screenshots/scene';
import {SCENES} from '../../dev/screenshots/scenes';
import {test} from './fixtures';

for (const scene of SCENES) {
  test(`axe finds no violation in ${scene.name}`, async ({page, baseURL}) => {
    await openScene(new AppDriver(page), baseURL, scene);

    const {violations} = await new AxeBuilder({page}).analyze();

    expect(violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`)).toEqual(
      [],
    );
  });
}
