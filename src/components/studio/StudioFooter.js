import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenPromptLibrary } from '../../hooks/useOpenPromptLibrary';
import { Button } from '../common/Button';
import { ErrorAlert } from '../common/ErrorAlert';

/** The buttons of every studio phase except 'running'. */
export const StudioFooter = ({
  studio,
  cost,
  generateLabel,
  isPromptValid,
  promptCategory,
}) => {
  const { t } = useTranslation('studio');
  const isOnline = useIsOnline();
  const openPromptLibrary = useOpenPromptLibrary(promptCategory);
  const isEditing = studio.phase === 'editing';
  const prompt = isEditing ? studio.prompt : studio.creations[0].prompt;
  const editPrompt = () => studio.editPrompt(prompt);

  if (studio.phase === 'blocked') {
    return (
      <>
        <Button label={t('editPrompt')} icon={Pencil} onPress={editPrompt} />
        <Button
          label={t('browsePrompts')}
          variant="ghost"
          size="medium"
          onPress={openPromptLibrary}
        />
      </>
    );
  }

  const labels = {
    editing: generateLabel,
    failed: t('common:retry'),
    done: t('generateAgain'),
  };
  return (
    <>
      <ErrorAlert error={studio.error} />
      <Button
        label={labels[studio.phase]}
        variant={studio.phase === 'done' ? 'soft' : 'primary'}
        cost={cost}
        isDisabled={!isOnline || (isEditing && !isPromptValid)}
        isLoading={studio.isSubmitting}
        onPress={() => studio.submitPrompt(prompt)}
      />
      {studio.phase === 'failed' && (
        <Button
          label={t('editPrompt')}
          variant="ghost"
          size="medium"
          onPress={editPrompt}
        />
      )}
    </>
  );
};
