import { expect, test } from '../support/browser';
import { pulsesOf, tapOrb } from '../support/counting';
import { answer, press } from '../support/locators';

test('1,000 quick taps survive a reload, and a tap that cannot be stored says so', async ({
  app,
  page,
}) => {
  const count = page.getByTestId('tasbih-count');
  await app.launch('/tasbih');
  await tapOrb(page, 1000);
  await page.reload();
  await expect(count).toHaveText('10');
  await expect(page.getByTestId('tasbih-status')).toHaveText('30 rounds today');

  await page.getByRole('switch', { name: 'Haptics' }).click();
  await page.getByTestId('count-orb').press('Space');
  await expect(count).toHaveText('11');
  expect(await pulsesOf(page)).toEqual([]);

  await press(page, 'Virtue and source');
  await expect(page.getByTestId('source-note').last()).toHaveText(
    'Sahih Muslim 2137; Sahih Muslim 597',
  );
  await press(page, 'Close');

  await press(page, /Change program/);
  await page.getByRole('radio', { name: /^Free count/ }).click();
  await page.getByRole('radio', { name: '1000' }).click();
  await press(page, 'Count: 0 of 1000');
  await press(page, 'Reset');
  await answer(page, 'Reset');
  await expect(count).toHaveText('0');
  await app.open('/tasbih?program=subhanallah-33');
  await expect(count).toHaveText('11');

  await page.evaluate(() => {
    munisDev.app.services.keyValue.multiSet = () => Promise.reject(new Error('full'));
  });
  await tapOrb(page, 2);
  await answer(page, 'OK');
  await expect(count).toHaveText('11');
});

test('a program is built, run step by step, edited, and deleted with a warning', async ({
  app,
  page,
}) => {
  const field = (step, name) =>
    page.getByRole('group', { name: `Step ${step}` }).getByRole('textbox', { name });
  await app.launch('/tasbih/builder');
  await field(1, 'Phrase').fill('الحمد لله');
  await field(1, 'Count').fill('10,001');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([/a name/, /from 1 to 10000/]);
  await press(page, 'Back');
  await answer(page, 'Cancel');

  await page.getByRole('textbox', { name: 'Name' }).fill('Walk');
  await field(1, 'Count').fill('٣');
  await press(page, 'Add a step');
  await press(page, 'Add a step');
  await field(3, 'Phrase').fill('Astaghfirullah');
  await press(page, 'Remove: Step 2');
  await press(page, 'Move up: Step 2');
  await press(page, 'Save');
  await page.getByRole('radio', { name: /^Walk.*36 times/ }).click();
  await expect(page.getByTestId('tasbih-step')).toContainText('Astaghfirullah');
  await tapOrb(page, 33);
  await expect(page.getByTestId('tasbih-step')).toContainText('الحمد لله');
  await expect(page.getByTestId('tasbih-goal')).toHaveText('of 3');

  await app.open('/wird/add');
  await page.getByRole('radio', { name: 'Tasbih' }).click();
  await page.getByRole('checkbox', { name: /^Walk/ }).click();
  await app.open('/tasbih/programs');
  await press(page, 'Edit: Walk');
  await page.getByRole('textbox', { name: 'Name' }).fill('Evening walk');
  await press(page, 'Save');
  await press(page, 'Delete: Evening walk');
  await expect(page.getByRole('dialog')).toContainText('Your wird uses this program');
  await answer(page, 'Delete');
  await press(page, 'Undo');
  await expect(page.getByRole('radio', { name: /^Evening walk/ })).toBeChecked();
  await press(page, 'Delete: Evening walk');
  await answer(page, 'Delete');
  await press(page, 'Back');
  await expect(page.getByText('In your wird: 0 items')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByTestId('tasbih-goal')).toHaveText('of 33');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('each finger counts once, unless it slides off the orb', async ({ app, page }) => {
    await app.launch('/tasbih');
    const orb = page.getByTestId('count-orb');
    await orb.tap();
    await orb.tap();

    const { x, y, width, height } = await orb.boundingBox();
    const session = await page.context().newCDPSession(page);
    const touch = (type, ...heights) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: heights.map((up, id) => ({ id, x: x + width / 2, y: y + height / 2 - up })),
      });
    for (const slid of [25, height]) {
      await touch('touchStart', 0);
      await touch('touchMove', slid);
      await touch('touchEnd');
      await expect(page.getByTestId('tasbih-count')).toHaveText('3');
    }
    await touch('touchStart', 0);
    await touch('touchStart', 0, 60);
    await touch('touchEnd');
    await expect(orb).toHaveAccessibleName('Count: 5 of 33');
    expect(await pulsesOf(page)).toHaveLength(5);
  });
});
