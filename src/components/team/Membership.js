import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveMemberMutation } from '../../api/teamApi';
import { useNotices } from '../../context/NoticeContext';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ListGroup } from '../common/ListGroup';
import { MemberRow } from './MemberRow';

/** A member's read-only view. The server lists only their own row in `team.members`. */
export const Membership = ({ team }) => {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useNotices();
  const [removeMember, { isLoading }] = useRemoveMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [member] = team.members;

  const leaveTeam = async () => {
    const { error } = await removeMember(member.userId);
    setIsConfirming(false);
    if (error) {
      showErrorToast(error);
    } else {
      showToast(t('leave.done'));
      navigation.goBack();
    }
  };

  return (
    <>
      <ListGroup>
        <MemberRow
          email={team.ownerEmail}
          tint="chat"
          subtitle={t('teamOwner')}
        />
        <MemberRow
          email={member.email}
          tint="voice"
          subtitle={t('creditsUsed', { count: member.creditsUsed })}
          badgeLabel={t('you')}
        />
      </ListGroup>
      <Button
        label={t('leave.label')}
        variant="dangerOutline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={UserMinus}
        title={t('leave.title')}
        description={t('leave.description')}
        confirmLabel={t('leave.label')}
        isLoading={isLoading}
        onConfirm={leaveTeam}
      />
    </>
  );
};
