import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDeleteInviteMutation,
  useRemoveMemberMutation,
} from '../../api/teamApi';
import { useNotices } from '../../context/NoticeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { isolateLtr } from '../../utils/script';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';
import { MemberRow } from './MemberRow';

const AVATAR_TINTS = ['chat', 'voice', 'image', 'documents', 'video'];

/** The owner's list of members and pending invites. */
export const MemberList = ({ team, usedSeatCount }) => {
  const { t } = useTranslation('team');
  const { showToast, showErrorToast } = useNotices();
  const [removeMember, removal] = useRemoveMemberMutation();
  const [memberToRemove, setMemberToRemove] = useState(null);

  const confirmRemoval = async () => {
    await removeMember(memberToRemove.userId)
      .unwrap()
      .then(() => showToast(t('remove.done')), showErrorToast);
    setMemberToRemove(null);
  };

  return (
    <Section
      title={t('members')}
      detail={t('seats', { used: usedSeatCount, limit: team.seatLimit })}
    >
      <ListGroup>
        {team.members.map((member, memberIndex) => (
          <MemberRow
            key={member.userId}
            email={member.email}
            tint={AVATAR_TINTS[memberIndex % AVATAR_TINTS.length]}
            subtitle={t('creditsUsed', { count: member.creditsUsed })}
            badgeLabel={member.role === 'owner' && t('owner')}
            trailing={
              member.role !== 'owner' && (
                <IconButton
                  icon={UserMinus}
                  label={t('remove.label', { email: member.email })}
                  color="textMuted"
                  onPress={() => setMemberToRemove(member)}
                />
              )
            }
          />
        ))}
        {team.invites.map(invite => (
          <PendingInviteRow key={invite.id} invite={invite} />
        ))}
      </ListGroup>
      <ConfirmationSheet
        isVisible={memberToRemove !== null}
        onClose={() => setMemberToRemove(null)}
        icon={UserMinus}
        title={t('remove.title')}
        description={
          memberToRemove &&
          t('remove.description', { email: isolateLtr(memberToRemove.email) })
        }
        confirmLabel={t('remove.confirm')}
        isLoading={removal.isLoading}
        onConfirm={confirmRemoval}
      />
    </Section>
  );
};

const PendingInviteRow = ({ invite }) => {
  const { t } = useTranslation('team');
  const { showToast, showErrorToast } = useNotices();
  const { formatDate } = useFormatters();
  const [deleteInvite, { isLoading }] = useDeleteInviteMutation();

  const revokeInvite = () =>
    deleteInvite(invite.id)
      .unwrap()
      .then(() => showToast(t('invite.revoked')), showErrorToast);

  return (
    <MemberRow
      email={invite.email}
      tint="neutral"
      subtitle={t('invite.pending', { date: formatDate(invite.expiresAt) })}
      trailing={
        <IconButton
          icon={X}
          label={t('invite.revoke', { email: invite.email })}
          color="textMuted"
          isLoading={isLoading}
          onPress={revokeInvite}
        />
      }
    />
  );
};
