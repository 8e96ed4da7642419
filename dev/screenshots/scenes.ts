import {INVENTORY_SCENES} from './inventoryScenes';
import type {Scene} from './scene';
import {TOOL_SCENES} from './toolScenes';
import {TRANSFER_SCENES} from './transferScenes';

export const SCENES: Scene[] = [
  ...INVENTORY_SCENES,
  ...TOOL_SCENES,
  ...TRANSFER_SCENES,
];
