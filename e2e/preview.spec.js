import path from 'node:path';
import { startSampleGroup } from '../dev/members/sampleGroup.js';
import { SIMULATED_MEMBERS, TEST_LOGINS } from '../dev/sampleData.js';
import { openGroup, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test.use({ viewport: { width: 1280, height: 900 } });

test('a test login in the preview panel leads to the simulated members', async ({
  page,
  stack,
  temporaryDirectory,
}) => {
  const { group, stop } = await startSampleGroup(
    stack,
    path.join(temporaryDirectory, 'state.json'),
  );
  try {
    await page.goto(stack.url);
    const phoneFrame = page.getByTitle('Phone').contentFrame();

    await pressButton(page, TEST_LOGINS[0].displayName);
    await openGroup(phoneFrame, group);
    await pressButton(phoneFrame, /^\d+ members$/);

    const liveRows = phoneFrame.getByTestId(/^member-row-/).filter({ hasText: 'Sharing · now' });
    await expect(liveRows).toHaveCount(SIMULATED_MEMBERS.length);
  } finally {
    stop();
  }
});

test('a second start restores the sample group without requesting a code', async ({
  stack,
  temporaryDirectory,
}) => {
  const statePath = path.join(temporaryDirectory, 'state.json');
  const firstStart = await startSampleGroup(stack, statePath);
  firstStart.stop();
  stack.smsInbox.clearMessages();

  const secondStart = await startSampleGroup(stack, statePath);
  secondStart.stop();

  expect(secondStart.group.id).toBe(firstStart.group.id);
  expect(stack.smsInbox.listMessages()).toEqual([]);
});
