import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useCreationRequest } from '../../hooks/useCreationRequest';
import { useDraft } from '../../hooks/useDraft';
import { getStudioPhase } from './studioPhase';

/** The state of Image Studio or Video Studio. The prompt is a draft, kept until it is submitted. */
export function useStudio({ kind, params, onSubmitted }) {
  const navigation = useNavigation();
  const routePrompt = useRoute().params?.prompt;
  const [prompt, setPrompt] = useDraft(`studio:${kind}`);
  const { submitRequest, resetRequest, creations, isSubmitting, error } =
    useCreationRequest();

  const editPrompt = text => {
    setPrompt(text);
    resetRequest();
  };

  const submitPrompt = async text => {
    Keyboard.dismiss();
    const newCreations = await submitRequest({
      kind,
      prompt: text.trim(),
      params,
    });
    if (newCreations) {
      setPrompt('');
      navigation.setParams({ creationId: newCreations[0].id });
      onSubmitted?.();
    }
  };

  const handleRoutePrompt = useEffectEvent(editPrompt);
  useEffect(() => {
    if (routePrompt) {
      handleRoutePrompt(routePrompt);
    }
  }, [routePrompt]);

  const phase = getStudioPhase(creations);
  return {
    kind,
    phase,
    prompt,
    creations,
    isSubmitting,
    error,
    setPrompt,
    editPrompt,
    submitPrompt,
  };
}
