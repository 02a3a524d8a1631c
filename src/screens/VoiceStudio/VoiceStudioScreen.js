import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import * as v from 'valibot';

import { Button } from '../../components/common/Button';
import { CreditPill } from '../../components/common/CreditPill';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import { Screen } from '../../components/common/Screen';
import { PromptInput } from '../../components/creations/PromptInput';
import { CatalogGate } from '../../components/common/CatalogGate';
import { useCreationRequest } from '../../hooks/useCreationRequest';
import { useDraft } from '../../hooks/useDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVoices } from '../../hooks/useVoices';
import { calculateSpeechCost } from '../../services/voice/speechCost';
import { countCharacters } from '../../utils/characters';
import { isUnfinished } from '../../utils/creations';
import { buildTextSchema } from '../../utils/textSchema';
import { SpeechResult } from './SpeechResult';
import { VoiceSection } from './VoiceSection';

const VoiceStudioScreen = () => {
  const { t } = useTranslation('voice');

  return (
    <CatalogGate
      title={t('studio.title')}
      feature="voice"
      capabilities={['speech']}
      renderScreen={props => <SpeechForm {...props} />}
    />
  );
};

const SpeechForm = ({ catalog, plan }) => {
  const { t } = useTranslation('voice');
  const navigation = useNavigation();
  const { params } = useRoute();
  const isOnline = useIsOnline();
  const selection = useVoices(params?.voiceId);
  const { submitRequest, creations, isSubmitting, error } =
    useCreationRequest();
  const [text, setText] = useDraft('studio:audio');
  const scrollViewRef = useRef(null);

  useEffect(() => {
    if (params?.prompt) {
      setText(params.prompt);
    }
  }, [params?.prompt, setText]);

  const [creation] = creations;
  const prompt = text.trim();
  const characterLimit = catalog.limits.speechCharacters;
  const isValid = v.is(buildTextSchema(characterLimit), text);

  const handleGenerate = () => {
    Keyboard.dismiss();
    submitRequest({
      kind: 'audio',
      prompt,
      params: { voiceId: selection.selectedVoice.id },
    });
  };

  const footer = (
    <>
      <ErrorAlert error={error} />
      <Button
        label={t('studio.generate')}
        cost={calculateSpeechCost(countCharacters(prompt), catalog.costs)}
        isDisabled={!isValid || !isOnline || !selection.selectedVoice}
        isLoading={isSubmitting || creations.some(isUnfinished)}
        onPress={handleGenerate}
      />
    </>
  );

  return (
    <Screen
      title={t('studio.title')}
      headerActions={<CreditPill />}
      footer={footer}
      hasTallFooter
      scrollViewRef={scrollViewRef}
    >
      <VoiceSection
        catalog={catalog}
        plan={plan}
        selection={selection}
        onSelect={voiceId => navigation.setParams({ voiceId })}
      />
      <PromptInput
        label={t('studio.text')}
        placeholder={t('studio.placeholder')}
        value={text}
        characterLimit={characterLimit}
        onChangeText={setText}
      />
      {creation && (
        <View
          testID="speech-result"
          onLayout={() => scrollViewRef.current.scrollToEnd()}
        >
          <SpeechResult creation={creation} />
        </View>
      )}
    </Screen>
  );
};

export default VoiceStudioScreen;
