import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useRecorder } from '../../hooks/useRecorder';
import { useScreenExit } from '../../hooks/useScreenExit';

/** `source` is 'none', 'microphone' or 'upload'. `file` is `null` while recording. */
const EMPTY_SAMPLE = { source: 'none', file: null, elapsedSeconds: 0 };

/** Records or picks the audio sample of a new voice, within the catalog's `limits`. */
export function useVoiceSample(limits) {
  const { files, haptics, permissions, pickers } = useServices();
  const [{ source, file, elapsedSeconds }, setSample] = useState(EMPTY_SAMPLE);
  const [error, setError] = useState(null);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const isRecording = source === 'microphone' && file === null;
  const hasReachedMinimum = elapsedSeconds >= limits.cloneSampleMinSeconds;

  const updateSample = changes =>
    setSample(sample => ({ ...sample, ...changes }));

  const finishRecording = useRecorder({
    isRecording,
    maxDurationSeconds: limits.cloneSampleMaxSeconds,
    onProgress: progress => {
      const wholeSeconds = Math.floor(progress.elapsedSeconds);
      if (wholeSeconds !== elapsedSeconds) {
        updateSample({ elapsedSeconds: wholeSeconds });
      }
    },
    onFinish: recordedFile => updateSample({ file: recordedFile }),
    onError: recordingError => {
      setSample(EMPTY_SAMPLE);
      setError(recordingError);
    },
  });

  const startRecording = async () => {
    setError(null);
    if ((await permissions.request('microphone')) === 'granted') {
      setSample({ ...EMPTY_SAMPLE, source: 'microphone' });
    } else {
      setIsPermissionDenied(true);
    }
  };

  const pickFile = async () => {
    await finishRecording();
    setError(null);
    try {
      const pickedFile = await pickers.pickAudio();
      if (pickedFile?.size > limits.cloneSampleBytes) {
        files.deleteFile(pickedFile.uri);
        setError({ code: 'file_too_large', limit: limits.cloneSampleBytes });
      } else if (pickedFile) {
        setSample({ ...EMPTY_SAMPLE, source: 'upload', file: pickedFile });
      }
    } catch (pickerError) {
      setError(pickerError);
    }
  };

  useEffect(() => {
    if (hasReachedMinimum) {
      haptics.trigger('notificationSuccess');
    }
  }, [hasReachedMinimum, haptics]);

  const pickedUri = source === 'upload' ? file.uri : null;
  useEffect(() => {
    if (pickedUri === null) {
      return undefined;
    }
    return () => {
      files.deleteFile(pickedUri);
    };
  }, [pickedUri, files]);

  useScreenExit(finishRecording);

  return {
    source,
    file,
    elapsedSeconds,
    error,
    isRecording,
    // Only the server can measure an uploaded file.
    isUsable: source === 'upload' || (file !== null && hasReachedMinimum),
    isPermissionDenied,
    dismissPermissionNotice: () => setIsPermissionDenied(false),
    startRecording,
    finishRecording,
    pickFile,
  };
}
