import { expect, test } from '@playwright/test';

import { listPageDefects } from './support/listPageDefects';

const HTML_BY_DEFECT = {
  'raw text: editor.newTitle': '<p>editor.newTitle</p>',
  'raw text: NaN kWh': '<p aria-label="NaN kWh"></p>',
  'raw text: Over {{limit}}': '<p>Over {{limit}}</p>',
  'horizontal overflow: Consumption': '<p style="width: 20px; background: white">Consumption</p>',
  'line break inside a word: Consumption': '<p style="width: 40px; overflow-wrap: break-word">Consumption</p>',
  'control without a role: Save': '<div tabindex="0" style="height: 44px">Save</div>',
  'button without a label': '<button style="width: 44px; height: 44px"></button>',
  'switch without a state: Power': '<button role="switch" style="width: 80px; height: 44px">Power</button>',
  'target of 80x30: Save': '<button style="width: 80px; height: 30px">Save</button>',
};

test('the page check reports each kind of defect', async ({ page }) => {
  await page.setContent(Object.values(HTML_BY_DEFECT).join(''));

  expect(await page.evaluate(listPageDefects)).toEqual(Object.keys(HTML_BY_DEFECT));
});
