import { useState } from 'react';

/**
 * Opens and closes dictation. While `isActive`, render `DictationBar`, which
 * records and transcribes, so that level updates re-render only the bar.
 */
export function useDictation({ onTranscript }) {
  const [isActive, setIsActive] = useState(false);

  return {
    isActive,
    startDictation: () => setIsActive(true),
    cancelDictation: () => setIsActive(false),
    completeDictation(text) {
      setIsActive(false);
      onTranscript(text);
    },
  };
}
