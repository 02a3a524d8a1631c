import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateAccountMutation } from '../../api/accountApi';
import { BilingualText } from '../../components/common/BilingualText';
import { Button } from '../../components/common/Button';
import { CatalogGate } from '../../components/common/CatalogGate';
import { DiscardSheet } from '../../components/common/DiscardSheet';
import { Icon } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { TextField } from '../../components/common/TextField';
import { useNotices } from '../../context/NoticeContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { countCharacters } from '../../utils/characters';

const CustomInstructionsScreen = ({ navigation }) => {
  const { t } = useTranslation('settings');

  return (
    <CatalogGate
      title={t('instructions.title')}
      errorTitle={t('loadError')}
      renderScreen={({ account, catalog }) => (
        <InstructionsEditor
          savedText={account.customInstructions}
          characterLimit={catalog.limits.customInstructionsCharacters}
          onSaved={navigation.goBack}
        />
      )}
    />
  );
};

const InstructionsEditor = ({ savedText, characterLimit, onSaved }) => {
  const { t } = useTranslation('settings');
  const { showToast } = useNotices();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [updateAccount, { isLoading, isSuccess, error }] =
    useUpdateAccountMutation();
  const [editedText, setEditedText] = useState(null);

  const text = editedText ?? savedText;
  const hasChanges = editedText !== null && text.trim() !== savedText;
  const isTooLong = countCharacters(text) > characterLimit;
  const examples = t('instructions.examples', { returnObjects: true }).filter(
    example => !text.includes(example),
  );
  const discardSheetProps = useDiscardGuard(
    (hasChanges || isLoading) && !isSuccess,
  );

  // Leaves after the render in which `isSuccess` has lifted the discard guard.
  useEffect(() => {
    if (isSuccess) {
      showToast(t('instructions.saved'));
      onSaved();
    }
  }, [isSuccess, onSaved, showToast, t]);

  return (
    <Screen
      title={t('instructions.title')}
      footer={
        <Button
          label={t('common:save')}
          isDisabled={!isLoading && (!hasChanges || isTooLong || !isOnline)}
          isLoading={isLoading}
          onPress={() => updateAccount({ customInstructions: text.trim() })}
        />
      }
    >
      <TextField
        multiline
        label={t('instructions.label')}
        placeholder={t('instructions.placeholder')}
        value={text}
        onChangeText={setEditedText}
        characterLimit={characterLimit}
        error={
          isTooLong
            ? t('instructions.tooLong', { limit: characterLimit })
            : error && getErrorMessage(error)
        }
      />
      {examples.length > 0 && (
        <Section title={t('instructions.examplesTitle')}>
          <ListGroup>
            {examples.map(example => (
              <ListRow
                key={example}
                title={example}
                trailing={<Icon icon={Plus} size={18} color="primary" />}
                onPress={() =>
                  setEditedText(`${text.trim()}\n${example}`.trim())
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <BilingualText variant="caption" color="textMuted" align="center">
        {t('instructions.description')}
      </BilingualText>
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
};

export default CustomInstructionsScreen;
