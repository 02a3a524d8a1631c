import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { CatalogGate } from '../../components/common/CatalogGate';
import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { AspectRatioPicker } from '../../components/studio/AspectRatioPicker';
import { IdeaTiles } from '../../components/studio/IdeaTiles';
import { StudioLayout } from '../../components/studio/StudioLayout';
import { useStudio } from '../../components/studio/useStudio';
import { VideoProgress } from '../../components/studio/VideoProgress';
import { VideoResult } from '../../components/studio/VideoResult';
import { useServices } from '../../context/ServicesContext';
import { useUpgradeSheet } from '../../hooks/useUpgradeSheet';

const IDEA_SCENES = ['desertDunes', 'skylineDusk'];

const VideoStudio = ({ catalog: { costs, limits }, plan }) => {
  const { t } = useTranslation('studio');
  const { permissions } = useServices();
  const navigation = useNavigation();
  const [aspectRatio, setAspectRatio] = useState(limits.videoAspectRatios[0]);
  const [durationSeconds, setDurationSeconds] = useState(
    limits.videoDurationsSeconds[0],
  );
  const studio = useStudio({
    kind: 'video',
    params: { aspectRatio, durationSeconds },
    onSubmitted: () => permissions.request('notifications'),
  });

  const openUpgradeSheet = useEffectEvent(useUpgradeSheet());
  useEffect(() => {
    if (!plan.includesVideo) {
      openUpgradeSheet('video');
    }
  }, [plan.includesVideo]);

  const [video] = studio.creations;
  const durationOptions = limits.videoDurationsSeconds.map(seconds => ({
    value: seconds,
    label: t('video.seconds', { count: seconds }),
  }));

  const openHome = () =>
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });

  return (
    <StudioLayout
      studio={studio}
      cost={
        Math.ceil(durationSeconds / costs.videoUnitSeconds) * costs.videoUnit
      }
      characterLimit={limits.creationPromptCharacters}
      promptCategory="video"
      generateLabel={t('video.generate')}
      options={
        <>
          <Section
            title={t('video.duration')}
            detail={t('video.unitCost', {
              cost: costs.videoUnit,
              seconds: costs.videoUnitSeconds,
            })}
          >
            <SegmentedControl
              label={t('video.duration')}
              options={durationOptions}
              value={durationSeconds}
              onChange={setDurationSeconds}
            />
          </Section>
          <AspectRatioPicker
            aspectRatios={limits.videoAspectRatios}
            value={aspectRatio}
            onChange={setAspectRatio}
          />
          <IdeaTiles
            sceneNames={IDEA_SCENES}
            aspectRatio={16 / 9}
            onSelect={studio.setPrompt}
          />
        </>
      }
      results={
        studio.phase === 'done' ? (
          <VideoResult creation={video} />
        ) : (
          <VideoProgress creation={video} />
        )
      }
      runningFooter={
        <Button
          label={t('video.backToHome')}
          variant="secondary"
          onPress={openHome}
        />
      }
    />
  );
};

const VideoStudioScreen = () => {
  const { t } = useTranslation('studio');

  return (
    <CatalogGate
      title={t('video.title')}
      feature="video"
      capabilities={['video']}
      renderScreen={props => <VideoStudio {...props} />}
    />
  );
};

export default VideoStudioScreen;
