import { getButton, getRadio } from './locators';

export const getGenerateImagesButton = (page, t, count) =>
  page.getByRole('button', { name: t('studio:image.generate', { count }) });

export const getGenerateVideoButton = (page, t) =>
  page.getByRole('button', { name: t('studio:video.generate') });

/** Opens the studio of `kind` from Home and types `prompt`. */
export async function fillStudioPrompt(page, t, kind, prompt) {
  await getButton(page, t(`home:tiles.${kind}`)).click();
  await page.getByLabel(t(`studio:${kind}.promptLabel`)).fill(prompt);
}

export async function generateImages(page, t, count) {
  await getRadio(page, String(count)).click();
  await getGenerateImagesButton(page, t, count).click();
}
