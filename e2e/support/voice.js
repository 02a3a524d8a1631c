import { renderSpeech } from '../../dev/providers/content/speech';
import { getButton } from './locators';

export async function openVoiceChat(page, t) {
  await getButton(page, t('home:tiles.voice')).click();
}

export async function openVoiceStudio(page, t) {
  await openVoiceChat(page, t);
  await getButton(page, t('voice:chat.studio')).click();
}

export async function openCloneForm(page, t) {
  await openVoiceStudio(page, t);
  await getButton(page, t('voice:clone.title')).click();
}

/** Picks a sample with the bytes of `buffer` on the clone form. */
export async function uploadSample(page, t, buffer = renderSpeech(35)) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('voice:clone.upload')).click();
  const file = { name: 'Bedtime story.wav', mimeType: 'audio/wav', buffer };
  await (await fileChooser).setFiles(file);
}
