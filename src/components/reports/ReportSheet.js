import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCatalogQuery } from '../../api/catalogApi';
import { useCreateReportMutation } from '../../api/reportsApi';
import { useNotices } from '../../context/NoticeContext';
import { countCharacters } from '../../utils/characters';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ErrorAlert } from '../common/ErrorAlert';
import { ListGroup } from '../common/ListGroup';
import { RadioRow } from '../common/RadioRow';
import { TextField } from '../common/TextField';

const REASONS = ['sexual', 'violent', 'hateful', 'wrong', 'other'];

export const ReportSheet = ({ target, onClose }) => {
  const { t } = useTranslation('reports');
  const subject = target?.kind ?? 'message';

  return (
    <BottomSheet
      isVisible={target !== null}
      onClose={onClose}
      title={t(`titles.${subject}`)}
      description={t('description')}
    >
      <ReportForm
        target={target}
        confirmation={t(`confirmations.${subject}`)}
        onClose={onClose}
      />
    </BottomSheet>
  );
};

const ReportForm = ({ target, confirmation, onClose }) => {
  const { t } = useTranslation('reports');
  const { showToast } = useNotices();
  const { data: catalog } = useGetCatalogQuery();
  const [createReport, { isLoading }] = useCreateReportMutation();
  const [selectedReason, setSelectedReason] = useState(null);
  const [note, setNote] = useState('');
  const [submitError, setSubmitError] = useState(null);

  const noteLimit = catalog?.limits.reportNoteCharacters;
  const isNoteTooLong = countCharacters(note) > noteLimit;

  const handleSubmit = async () => {
    const { error } = await createReport({
      targetType: target.targetType,
      targetId: target.targetId,
      reason: selectedReason,
      note: note.trim() || undefined,
    });
    const isDuplicate = error?.code === 'duplicate_report';
    if (error && !isDuplicate) {
      setSubmitError(error);
      return;
    }
    onClose();
    target.onReported();
    showToast(isDuplicate ? t('errors:duplicate_report') : confirmation);
  };

  return (
    <>
      <ListGroup>
        {REASONS.map(reason => (
          <RadioRow
            key={reason}
            title={t(`reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
      <TextField
        aria-label={t('note')}
        placeholder={t('note')}
        value={note}
        onChangeText={setNote}
        error={isNoteTooLong && t('noteTooLong', { limit: noteLimit })}
        enterKeyHint="done"
      />
      <ErrorAlert error={submitError} />
      <ButtonRow>
        <Button
          label={t('common:cancel')}
          variant="secondary"
          onPress={onClose}
        />
        <Button
          label={t('submit')}
          isDisabled={!selectedReason || isNoteTooLong}
          isLoading={isLoading}
          onPress={handleSubmit}
        />
      </ButtonRow>
    </>
  );
};
