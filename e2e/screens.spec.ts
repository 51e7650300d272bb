import { readFile } from 'node:fs/promises';

import { finished, pendingTask, R } from '../testing/builders';
import { expect, rated, test } from './support';

test('check 1: the explanation, the ad question and the tracking question lead to Home', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await expect(page.getByRole('button')).toHaveText(['Continue']);
  await app.press('Continue');
  await app.press('Yes, personalize ads');
  await page.reload();
  await app.press('No, do not track');
  await expect(page.getByText('Nothing to do. Add a task.')).toBeVisible();
  expect(JSON.parse(await page.evaluate(() => localStorage.settings))).toEqual({
    adIntroSeen: true,
    adConsent: 'personalized',
    trackingStatus: 'denied',
    lastSyncAt: null,
    schemaVersion: 1,
  });
});

test('check 8: a task becomes three easier pieces, and one is not enough', async ({
  page,
  app,
}) => {
  await app.open(rated(5));
  await app.press('Split');
  await app.press('Add a piece');
  await page.getByTestId('piece-field').first().fill('One');
  await app.press('Save');
  await expect(page.getByRole('alert')).toHaveText(/at least two pieces/);
  await page.getByTestId('piece-field').first().press('Enter');
  await page.keyboard.type('Two\nThree');
  await app.press(/^Rate piece 3/);
  await app.rate(3, 3);
  await app.press('Save');
  await app.expectCard('Start', 'Three');
  const tasks = (await app.stored('task')).map((t) => `${t.title} ${t.status} ${t.resistance}`);
  expect(tasks.sort()).toEqual(['One pending 4', 'R5 split 5', 'Three pending 1', 'Two pending 4']);
});

test('a title that lists steps is offered as pieces', async ({ page, app }) => {
  await app.open([pendingTask('t', R[4], 0, 'wash, dry and fold the laundry')]);
  await app.press('Split');
  await expect(page.getByTestId('piece-field').nth(1)).toHaveValue('Dry the laundry');
  await app.press('Save');
  await app.expectCard('Start', 'Wash the laundry');
});

test('check 9: the banner hides while the field has focus, and nothing moves', async ({
  page,
  app,
}) => {
  await app.open(rated(1));
  await expect(page.getByTestId('ad-banner')).toBeVisible();
  const place = await app.button('Done').boundingBox();
  await page.getByTestId('add-field').focus();
  await expect(page.getByTestId('ad-banner')).toBeHidden();
  expect(await app.button('Done').boundingBox()).toEqual(place);
  await page.getByTestId('add-field').blur();
  await expect(page.getByTestId('ad-banner')).toBeVisible();
});

test('All tasks edits and deletes, and the browser can go back and reload', async ({
  page,
  app,
}) => {
  await app.open(rated(1, 3, 5));
  await app.press('Postpone');
  await app.press('Menu');
  await app.press('All tasks');
  await expect(app.button(/^Edit: R1/)).toContainText('Postponed 1 time');
  await app.press(/^Edit: R5/);
  await page.getByTestId('title-field').fill('Renamed');
  await app.press('Save');
  await app.press(/^Edit: R3/);
  await app.press('Delete');
  await app.press('Delete');
  await expect(app.button(/^Edit: /)).toHaveText([/Renamed/, /R1/]);

  await app.tab('History');
  await app.press('Export');
  await page.goBack();
  await expect(page.getByTestId('total-points')).toBeVisible();
  await page.goBack();
  await page.reload();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('All tasks');
  await page.goBack();
  await app.expectCard('Start', 'Renamed');
});

test('a long list is virtualised and scrolls to its end', async ({ page, app }) => {
  await app.open(
    Array.from({ length: 150 }, (_, n) => pendingTask(`t${n}`, R[3], n, `Task ${n}.`)),
  );
  await app.tab('All tasks');
  const rows = app.button(/^Edit: /);
  await expect(async () => {
    // Back and forth, since the list renders more only when it hears a scroll.
    for (const row of [rows.nth(-3), rows.last()]) {
      await row.evaluate((node) => node.scrollIntoView({ block: 'end' }));
      await page.waitForTimeout(150);
    }
    await expect(page.getByText('Task 0.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  expect(await rows.count()).toBeLessThan(100);
});

test('both ad answers can be changed under Privacy and ads', async ({ page, app }) => {
  await app.open();
  await app.tab('History');
  await app.press('Privacy and ads');
  await app.press('Change ad choices');
  await app.press('Yes, personalize ads');
  await app.press('Tracking permission');
  await app.press('Change tracking answer');
  await app.press('Yes, allow tracking');
  await page.reload();
  await expect(page.getByText('Ads: Personalized')).toBeVisible();
  await expect(page.getByText('Tracking: Allowed')).toBeVisible();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the grid has 70 days after a clock change, and 23:30 counts on its own day', async ({
    page,
    app,
  }) => {
    await page.clock.install({ time: '2025-11-10T23:30-05:00' });
    await app.open(rated(1));
    await app.press('Done');
    await app.tab('History');
    const cells = page.getByTestId(/^day-/);
    await expect(cells).toHaveCount(70);
    await expect(cells.first()).toHaveAttribute('data-testid', 'day-2025-09-02');
    await expect(cells.last()).toHaveAccessibleName('Monday 10 November: 1 task done');
    await expect(page.getByText('Sync off')).toBeVisible();
  });
});

test('check 12: both files download with the tasks and no identifier', async ({ page, app }) => {
  const done = finished(
    pendingTask('secret-1', R[3], 0, '=SUM("买菜", café)'),
    Date.UTC(2026, 0, 1),
  );
  await app.open([...done, pendingTask('secret-2', R[1], 1, 'Say "hi", Bob')]);
  await app.tab('History');
  await app.press('Export');
  async function download(name) {
    const [file] = await Promise.all([page.waitForEvent('download'), app.press(name)]);
    return readFile(await file.path(), 'utf8');
  }

  const json = await download('Export JSON');
  expect(JSON.parse(json)).toMatchObject({
    tasks: [{ title: '=SUM("买菜", café)' }, { title: 'Say "hi", Bob' }],
    completions: [{ taskNumber: 1, points: 30 }],
  });
  const csv = await download('Export CSV');
  expect(csv).toMatch(/^\uFEFFnumber,/);
  expect(csv).toContain(`1,"'=SUM(""买菜"", café)",2,2,3,done`);
  expect(csv).toContain('2,"Say ""hi"", Bob",3,3,1,pending');
  expect(json + csv).not.toContain('secret');
});
