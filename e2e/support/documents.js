import { getButton } from './locators';

export const openFeature = (page, t, feature) =>
  getButton(page, t(`home:tiles.${feature}`)).click();

/** Presses the button `buttonName` and answers the file picker that it opens. */
export async function pickFile(page, buttonName, { fileName, content }) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: content,
  });
}
