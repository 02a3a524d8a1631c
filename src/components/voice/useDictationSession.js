import { useEffect, useEffectEvent, useState } from 'react';

import { useGetCatalogQuery } from '../../api/catalogApi';
import { useTranscribeRecordingMutation } from '../../api/voicesApi';
import { usePermission } from '../../hooks/usePermission';
import { useRecorder } from '../../hooks/useRecorder';
import { useScreenExit } from '../../hooks/useScreenExit';
import { isRecordingRefused } from '../../services/voice/recordingErrors';

// More than the bars that fit on a tablet.
const MAX_PEAK_COUNT = 200;

const INITIAL_METER = { elapsedSeconds: 0, peaks: [] };

/** Records from mount until `finishRecording`, then passes the text to `onTranscript`. */
export function useDictationSession(onTranscript) {
  const { data: catalog } = useGetCatalogQuery();
  const { status: permission, requestPermission } = usePermission('microphone');
  const [transcribeRecording, transcription] = useTranscribeRecordingMutation();
  const [meter, setMeter] = useState(INITIAL_METER);
  const [file, setFile] = useState(null);
  const [recordingError, setRecordingError] = useState(null);

  const finishRecording = useRecorder({
    isRecording: permission === 'granted' && !file && !recordingError,
    maxDurationSeconds: catalog.limits.recordingSeconds,
    onProgress: ({ elapsedSeconds, loudness }) =>
      setMeter(({ peaks }) => ({
        elapsedSeconds,
        peaks: [...peaks, loudness].slice(-MAX_PEAK_COUNT),
      })),
    onFinish: recordedFile => {
      setFile(recordedFile);
      transcribeRecording(recordedFile);
    },
    onError: setRecordingError,
  });

  /** Uploads the same recording again, unless only a new one can succeed. */
  const retryDictation = () => {
    if (file && !isRecordingRefused(transcription.error)) {
      transcribeRecording(file);
      return;
    }
    transcription.reset();
    setMeter(INITIAL_METER);
    setFile(null);
    setRecordingError(null);
  };

  const handleTranscript = useEffectEvent(onTranscript);
  useEffect(() => {
    if (transcription.data) {
      handleTranscript(transcription.data.text);
    }
  }, [transcription.data]);

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);
  useScreenExit(finishRecording);

  return {
    ...meter,
    isPermissionDenied: permission === 'denied' || permission === 'unavailable',
    isTranscribing: transcription.isLoading,
    error: recordingError ?? transcription.error,
    finishRecording,
    retryDictation,
  };
}
