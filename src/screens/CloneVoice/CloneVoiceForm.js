import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Badge } from '../../components/common/Badge';
import { BilingualText } from '../../components/common/BilingualText';
import { Button } from '../../components/common/Button';
import { Checkbox } from '../../components/common/Checkbox';
import { DiscardSheet } from '../../components/common/DiscardSheet';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { useNotices } from '../../context/NoticeContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVoices } from '../../hooks/useVoices';
import { isRecordingRefused } from '../../services/voice/recordingErrors';
import { buildTextSchema } from '../../utils/textSchema';
import { PassageCard } from './PassageCard';
import { SampleRecorder } from './SampleRecorder';
import { useCloneRequest } from './useCloneRequest';
import { useVoiceSample } from './useVoiceSample';

const buildSchema = maxNameCharacters =>
  v.object({
    name: buildTextSchema(maxNameCharacters),
    consent: v.literal(true),
  });

export const CloneVoiceForm = ({ catalog, plan }) => {
  const { t } = useTranslation('voice');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { showToast } = useNotices();
  const { clonedVoiceCount } = useVoices();
  const sample = useVoiceSample(catalog.limits);
  const request = useCloneRequest();
  const nameLimit = catalog.limits.voiceNameCharacters;

  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { name: '', consent: false },
    resolver: valibotResolver(buildSchema(nameLimit)),
  });
  const { field: name } = useController({ control, name: 'name' });
  const { field: consent } = useController({ control, name: 'consent' });
  const { errors, isValid } = formState;

  const hasInput = sample.source !== 'none' || name.value !== '';
  const discardSheetProps = useDiscardGuard(hasInput && !request.voice);

  useEffect(() => {
    if (request.voice) {
      showToast(t('clone.saved'));
      navigation.popTo(
        'VoiceStudio',
        { voiceId: request.voice.id },
        { merge: true },
      );
    }
  }, [request.voice, navigation, showToast, t]);

  const saveVoice = handleSubmit(fields =>
    request.submitClone({ ...fields, file: sample.file }),
  );

  const requirements = {
    sample: sample.isUsable,
    consent: consent.value,
    name: isValid,
  };
  const unmetRequirement = Object.keys(requirements).find(
    key => !requirements[key],
  );
  const error = request.submittedFile === sample.file ? request.error : null;
  const isRetry = Boolean(error) && !isRecordingRefused(error);

  const footer = (
    <>
      <ErrorAlert error={error} />
      {request.isSubmitting && (
        <SaveProgress uploadProgress={request.uploadProgress} />
      )}
      {unmetRequirement && (
        <Hint>{t(`clone.requirements.${unmetRequirement}`)}</Hint>
      )}
      <Button
        label={isRetry ? t('common:retry') : t('clone.save')}
        cost={catalog.costs.voiceClone}
        isDisabled={Boolean(unmetRequirement) || !isOnline}
        isLoading={request.isSubmitting}
        onPress={saveVoice}
      />
    </>
  );

  const usage = t('clone.usage', {
    usedCount: clonedVoiceCount,
    limit: plan.clonedVoiceLimit,
  });

  return (
    <Screen
      title={t('clone.title')}
      headerActions={<Badge label={usage} />}
      footer={footer}
      hasTallFooter
    >
      <SampleRecorder sample={sample} limits={catalog.limits} />
      {!sample.isUsable && <PassageCard />}
      <TextField
        label={t('voices.name')}
        value={name.value}
        characterLimit={nameLimit}
        error={
          errors.name &&
          t(`clone.nameErrors.${errors.name.message}`, { limit: nameLimit })
        }
        enterKeyHint="done"
        onChangeText={name.onChange}
        onBlur={name.onBlur}
      />
      <Checkbox
        label={t('clone.consent')}
        isChecked={consent.value}
        onChange={consent.onChange}
      />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
};

const SaveProgress = ({ uploadProgress }) => {
  const { t } = useTranslation('voice');

  return uploadProgress < 1 ? (
    <ProgressBar progress={uploadProgress} label={t('clone.uploading')} />
  ) : (
    <Hint>{t('clone.learning')}</Hint>
  );
};

const Hint = ({ children }) => (
  <BilingualText variant="caption" color="textMuted" align="center">
    {children}
  </BilingualText>
);
