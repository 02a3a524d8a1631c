import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import {
  useGetOwnPromptsQuery,
  useSavePromptMutation,
} from '../../api/promptsApi';
import { Button } from '../../components/common/Button';
import { CatalogGate } from '../../components/common/CatalogGate';
import { DiscardSheet } from '../../components/common/DiscardSheet';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import { Screen } from '../../components/common/Screen';
import { PromptFields } from '../../components/prompts/PromptFields';
import { useNotices } from '../../context/NoticeContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { detectScript } from '../../utils/script';
import { buildTextSchema } from '../../utils/textSchema';

const buildPromptSchema = limits =>
  v.object({
    title: buildTextSchema(limits.promptTitleCharacters),
    body: buildTextSchema(limits.chatMessageCharacters),
    target: v.string(),
    category: v.string(),
  });

const PromptEditor = ({ limits }) => {
  const { t } = useTranslation('prompts');
  const navigation = useNavigation();
  const { promptId, body = '', showListOnSave } = useRoute().params ?? {};
  const { showToast } = useNotices();
  const isOnline = useIsOnline();
  const { data: ownPrompts } = useGetOwnPromptsQuery();
  const [savePrompt, { isLoading, isSuccess, error }] = useSavePromptMutation();

  const savedPrompt = ownPrompts?.find(({ id }) => id === promptId);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: savedPrompt ?? {
      title: '',
      body,
      target: 'chat',
      category: 'writing',
    },
    resolver: valibotResolver(buildPromptSchema(limits)),
  });
  const discardSheetProps = useDiscardGuard(formState.isDirty && !isSuccess);

  // An effect, because the guard is released only by the render that follows the save.
  useEffect(() => {
    if (isSuccess && showListOnSave) {
      navigation.popTo('Tabs', {
        screen: 'Prompts',
        params: { source: 'own' },
      });
    } else if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, showListOnSave, navigation]);

  const submitForm = handleSubmit(async fields => {
    const language = detectScript(fields.body) === 'urdu' ? 'ur' : 'en';
    const { data } = await savePrompt({ ...fields, id: promptId, language });
    if (data) {
      showToast(t('editor.saved'));
    }
  });

  return (
    <Screen
      title={promptId ? t('editPrompt') : t('newPrompt')}
      hasCloseButton
      footer={
        <>
          <ErrorAlert error={error} />
          <Button
            label={t('common:save')}
            isDisabled={!isOnline}
            isLoading={isLoading}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <PromptFields control={control} limits={limits} />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
};

const PromptEditorScreen = () => (
  <CatalogGate
    renderScreen={({ catalog }) => <PromptEditor limits={catalog.limits} />}
  />
);

export default PromptEditorScreen;
