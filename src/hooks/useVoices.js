import { useGetAccountQuery } from '../api/accountApi';
import { useGetVoicesQuery } from '../api/voicesApi';
import { useLanguage } from '../context/LanguageContext';

/**
 * Returns the user's voices. `selectedVoice` is the first usable one of
 * `preferredVoiceId`, the account's default and the first stock voice.
 */
export function useVoices(preferredVoiceId) {
  const { language } = useLanguage();
  const { data: account } = useGetAccountQuery();
  const { data, error, isFetching, refetch } = useGetVoicesQuery(language);
  const voices = data ?? [];

  const findUsableVoice = id =>
    voices.find(voice => voice.id === id && !voice.isLocked);

  return {
    voices,
    clonedVoiceCount: voices.filter(voice => voice.kind === 'cloned').length,
    selectedVoice:
      findUsableVoice(preferredVoiceId) ??
      findUsableVoice(account?.defaultVoiceId) ??
      voices[0],
    error: data || isFetching ? undefined : error,
    refetch,
  };
}
