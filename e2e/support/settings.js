/** Opens the Settings tab and presses the row whose name contains `rowName`. */
export async function openSettingsRow(page, t, rowName) {
  await page.getByRole('tab', { name: t('tabs.Settings') }).click();
  await page.getByRole('button', { name: rowName }).click();
}
