import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { signInApiMember } from '../../dev/members/apiMember.js';
import { startStack } from '../../dev/stack/index.js';
import { buildMapPackage } from '../../dev/stack/mapPackages.js';
import { createPhoneNumber } from '../../testing/phoneNumbers.js';
import { createPhone } from './phone.js';

export { expect };

let phoneNumberCount = 0;

function takePhoneNumber() {
  phoneNumberCount += 1;
  return createPhoneNumber(phoneNumberCount);
}

/** Appends to `errors` each uncaught error of `page`, and each that the error boundary catches. */
function recordAppErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.text().includes('Rendering failed')) errors.push(message.text());
  });
}

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async temporaryDirectory({}, provide) {
    const directory = await mkdtemp(path.join(tmpdir(), 'hereabouts-test-'));
    await provide(directory);
    await rm(directory, { recursive: true, force: true });
  },

  /** The errors of the test's pages. Any that remains at the end fails the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async appErrors({}, provide) {
    const errors = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },

  async page({ appErrors, page }, provide) {
    recordAppErrors(page, appErrors);
    await provide(page);
  },

  /** The test's own server, with an empty database and the sample maps in its catalog. */
  async stack({ temporaryDirectory }, provide) {
    const stack = await startStack({
      ...JSON.parse(process.env.E2E_STACK_INPUTS),
      dataDirectory: path.join(temporaryDirectory, 'data'),
    });
    await provide(stack);
    await stack.stop();
  },

  /** Builds a map source directory, and imports the package into the catalog. */
  async publishMap({ stack, temporaryDirectory }, provide) {
    await provide(async (sourceDirectory) => {
      const packageDirectory = path.join(
        temporaryDirectory,
        'packages',
        path.basename(sourceDirectory),
      );
      await buildMapPackage(sourceDirectory, packageDirectory);
      await stack.server.importMap(packageDirectory);
    });
  },

  /** Signs in a user who acts through the API (dev/members/apiMember.js). */
  async addMember({ stack }, provide) {
    const members = [];
    await provide(async (displayName) => {
      const member = await signInApiMember(stack, {
        displayName,
        phoneNumber: takePhoneNumber(),
      });
      members.push(member);
      return member;
    });
    members.forEach((member) => member.disconnect());
  },

  /**
   * Launches a fresh install in its own browser context: signed in if `displayName` is given, and
   * without a GPS signal unless `position` is.
   */
  async openPhone({ appErrors, browser, stack }, provide) {
    const contexts = [];

    await provide(async (options = {}) => {
      const {
        displayName,
        phoneNumber = takePhoneNumber(),
        permissions,
        clockOffsetMs,
        ...conditions
      } = options;
      const context = await browser.newContext();
      const phoneId = contexts.push(context);
      const page = await context.newPage();
      recordAppErrors(page, appErrors);
      if (clockOffsetMs) {
        await page.clock.setSystemTime(Date.now() + clockOffsetMs);
      }

      const phone = createPhone({ page, phoneNumber, url: `${stack.url}/?phone=${phoneId}` });
      await phone.launchApp();
      await phone.setConditions({ position: null, ...conditions });
      if (permissions) {
        await phone.setPermissions(permissions);
      }
      if (displayName) {
        await phone.signIn(displayName);
      }
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
  },
});
