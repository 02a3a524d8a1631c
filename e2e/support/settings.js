import { openTab } from './locators';

/** Opens the Settings tab and presses the row whose name contains `rowName`. */
export async function openSettingsRow(page, t, rowName) {
  await openTab(page, t, 'Settings');
  await page.getByRole('button', { name: rowName }).click();
}
