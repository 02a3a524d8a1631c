import { useCallback, useEffect, useRef, useState } from 'react';

import { useNotices } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { playClip } from '../services/voice/playback';
import { useAuthorizedSource } from './useAuthorizedSource';
import { useScreenExit } from './useScreenExit';

/**
 * Plays `url`, which is a server path or the URI of a local file. Playback
 * stops when another clip starts, `url` changes or the user leaves the screen.
 * A failure is shown as a toast.
 *
 * @param {string} url
 * @param {(positionSeconds: number) => void} [onProgress]
 */
export function useAudioPlayback(url, onProgress) {
  const { audioPlayer, mediaCache } = useServices();
  const { showErrorToast } = useNotices();
  const getSource = useAuthorizedSource();
  const controllerRef = useRef(null);
  /** @type {['idle' | 'loading' | 'playing' | 'paused', Function]} */
  const [status, setStatus] = useState('idle');

  const startPlayback = async startSeconds => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus('loading');
    onProgress?.(startSeconds);
    try {
      const isServerPath = url.startsWith('/');
      const uri = isServerPath
        ? await mediaCache.resolveUri(getSource(url))
        : url;
      const playback = playClip(audioPlayer, { uri, onProgress }, signal);
      setStatus('playing');
      if (startSeconds > 0 && !signal.aborted) {
        audioPlayer.seekTo(startSeconds);
      }
      await playback;
    } catch (error) {
      if (!signal.aborted) {
        showErrorToast(error);
      }
    }
    setStatus('idle');
  };

  const stopPlayback = useCallback(() => controllerRef.current?.abort(), []);

  const togglePlayback = () => {
    if (status === 'idle') {
      startPlayback(0);
    } else if (status === 'playing') {
      audioPlayer.pause();
      setStatus('paused');
    } else if (status === 'paused') {
      audioPlayer.resume();
      setStatus('playing');
    }
  };

  const seekTo = positionSeconds => {
    if (status === 'idle') {
      startPlayback(positionSeconds);
    } else if (status !== 'loading') {
      audioPlayer.seekTo(positionSeconds);
      // A paused player reports no progress.
      onProgress?.(positionSeconds);
    }
  };

  useEffect(() => stopPlayback, [url, stopPlayback]);
  useScreenExit(stopPlayback);

  return { status, togglePlayback, stopPlayback, seekTo };
}
