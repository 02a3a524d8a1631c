import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCatalogQuery } from '../../api/catalogApi';
import { DiscardSheet } from '../../components/common/DiscardSheet';
import { Screen } from '../../components/common/Screen';
import { UnavailableState } from '../../components/common/UnavailableState';
import { useServices } from '../../context/ServicesContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { CaptureStep } from './CaptureStep';
import { QuestionStep } from './QuestionStep';

/**
 * Takes a photo and a question, then opens a new chat with both. With the
 * `returnsToChat` parameter, it hands the photo to the open chat's composer instead.
 */
const CameraScreen = ({ navigation, route }) => {
  const { t } = useTranslation('camera');
  const { files } = useServices();
  const { data: catalog } = useGetCatalogQuery();
  const [photo, setPhoto] = useState(null);
  const [question, setQuestion] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const discardProps = useDiscardGuard(question.trim() !== '' && !isSubmitted);

  // The discard guard would block this navigation until the next render lifts it.
  useEffect(() => {
    if (isSubmitted) {
      navigation.replace('Chat', {
        photo,
        initialText: question.trim(),
        sendImmediately: true,
      });
    }
  }, [isSubmitted, navigation, photo, question]);

  const handlePhoto = newPhoto => {
    if (route.params?.returnsToChat) {
      navigation.popTo('Chat', { photo: newPhoto }, { merge: true });
    } else {
      setPhoto(newPhoto);
    }
  };

  const discardPhoto = () => {
    files.deleteFile(photo.uri);
    setPhoto(null);
  };

  if (catalog && !catalog.capabilities.vision) {
    return (
      <Screen title={t('title')} hasCloseButton>
        <UnavailableState feature="camera" />
      </Screen>
    );
  }

  return (
    <>
      {photo ? (
        <QuestionStep
          photo={photo}
          question={question}
          onChangeQuestion={setQuestion}
          onRetake={discardPhoto}
          onSend={() => setIsSubmitted(true)}
        />
      ) : (
        <CaptureStep onPhoto={handlePhoto} />
      )}
      <DiscardSheet {...discardProps} />
    </>
  );
};

export default CameraScreen;
