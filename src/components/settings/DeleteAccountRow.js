import ExternalLink from 'lucide-react-native/icons/external-link';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDispatch } from 'react-redux';

import { useDeleteAccountMutation } from '../../api/authApi';
import { useNotices } from '../../context/NoticeContext';
import { useManageSubscription } from '../../hooks/useBilling';
import { clearSession } from '../../store/sessionThunks';
import { removeDirectionMarks } from '../../utils/script';
import { BilingualText } from '../common/BilingualText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ErrorAlert } from '../common/ErrorAlert';
import { Icon } from '../common/Icon';
import { InlineAlert } from '../common/InlineAlert';
import { SheetActions } from '../common/SheetActions';
import { SheetMessage } from '../common/SheetMessage';
import { TextField } from '../common/TextField';
import { TextSpan } from '../common/TextSpan';
import { Touchable } from '../common/Touchable';
import { SettingsRow } from './SettingsRow';

/** Both are accepted in either UI language, because a phone may have only one keyboard. */
const CONFIRMATION_WORDS = ['DELETE', 'حذف'];

export const DeleteAccountRow = ({ isTeamOwner }) => {
  const { t } = useTranslation('account');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <SettingsRow
        icon={Trash2}
        title={t('deletion.label')}
        hasChevron={false}
        isDestructive
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        aria-label={t('deletion.title')}
      >
        <DeletionExplanation isTeamOwner={isTeamOwner} />
        <DeletionForm onCancel={closeSheet} />
      </BottomSheet>
    </>
  );
};

const DeletionExplanation = ({ isTeamOwner }) => {
  const { t } = useTranslation('account');
  const manageSubscription = useManageSubscription();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  // The field and its button fit above the keyboard only without the details.
  if (isKeyboardVisible) {
    return <BilingualText variant="title">{t('deletion.title')}</BilingualText>;
  }
  return (
    <>
      <SheetMessage
        icon={Trash2}
        tint="danger"
        title={t('deletion.title')}
        description={
          isTeamOwner
            ? t('deletion.ownerDescription')
            : t('deletion.description')
        }
      />
      <InlineAlert
        tint="warning"
        icon={TriangleAlert}
        title={t('deletion.subscriptionWarning')}
      >
        <Touchable
          role="link"
          hitSlop={12}
          onPress={manageSubscription}
          style={styles.link}
        >
          <BilingualText
            variant="small"
            color="warning"
            style={styles.linkText}
          >
            <TextSpan isUnderlined>{t('plans:manage')}</TextSpan>
          </BilingualText>
          <Icon icon={ExternalLink} size={14} color="warning" isMirrored />
        </Touchable>
      </InlineAlert>
    </>
  );
};

const DeletionForm = ({ onCancel }) => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { showToast } = useNotices();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  const [text, setText] = useState('');

  const confirmation = removeDirectionMarks(text).trim().toUpperCase();

  const confirmDeletion = async () => {
    const result = await deleteAccount(confirmation);
    if (!result.error) {
      showToast(t('deletion.done'));
      dispatch(clearSession());
    }
  };

  return (
    <>
      <TextField
        label={t('deletion.confirmationLabel')}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ErrorAlert error={error} />
      <SheetActions cancelLabel={t('deletion.cancel')} onCancel={onCancel}>
        <Button
          label={t('deletion.label')}
          variant="danger"
          isDisabled={!CONFIRMATION_WORDS.includes(confirmation)}
          isLoading={isLoading}
          onPress={confirmDeletion}
        />
      </SheetActions>
    </>
  );
};

const styles = StyleSheet.create({
  link: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  linkText: { flexShrink: 1 },
});
