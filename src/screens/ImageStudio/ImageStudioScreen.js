import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BilingualText } from '../../components/common/BilingualText';
import { CatalogGate } from '../../components/common/CatalogGate';
import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { AspectRatioPicker } from '../../components/studio/AspectRatioPicker';
import { IdeaTiles } from '../../components/studio/IdeaTiles';
import { ImageResults } from '../../components/studio/ImageResults';
import { StudioLayout } from '../../components/studio/StudioLayout';
import { useStudio } from '../../components/studio/useStudio';

const IDEA_SCENES = ['truckArt', 'skylineDusk', 'chaiCup'];

const ImageStudio = ({ catalog: { costs, limits } }) => {
  const { t } = useTranslation('studio');
  const [aspectRatio, setAspectRatio] = useState(limits.imageAspectRatios[0]);
  const [imageCount, setImageCount] = useState(1);
  const studio = useStudio({
    kind: 'image',
    params: { aspectRatio, imageCount },
  });

  const countOptions = Array.from(
    { length: limits.imageCount },
    (_, index) => ({
      value: index + 1,
      label: String(index + 1),
    }),
  );

  return (
    <StudioLayout
      studio={studio}
      cost={imageCount * costs.image}
      characterLimit={limits.creationPromptCharacters}
      promptCategory="images"
      generateLabel={t('image.generate', { count: imageCount })}
      options={
        <>
          <AspectRatioPicker
            aspectRatios={limits.imageAspectRatios}
            value={aspectRatio}
            onChange={setAspectRatio}
          />
          <Section
            title={t('image.countLabel')}
            detail={t('image.unitCost', { cost: costs.image })}
          >
            <SegmentedControl
              label={t('image.countLabel')}
              options={countOptions}
              value={imageCount}
              onChange={setImageCount}
            />
          </Section>
          <IdeaTiles
            sceneNames={IDEA_SCENES}
            aspectRatio={1}
            onSelect={studio.setPrompt}
          />
        </>
      }
      results={<ImageResults creations={studio.creations} />}
      runningFooter={
        <BilingualText variant="caption" color="textMuted" align="center">
          {t('image.leaveHint')}
        </BilingualText>
      }
    />
  );
};

const ImageStudioScreen = () => {
  const { t } = useTranslation('studio');

  return (
    <CatalogGate
      title={t('image.title')}
      feature="image"
      capabilities={['image']}
      renderScreen={({ catalog }) => <ImageStudio catalog={catalog} />}
    />
  );
};

export default ImageStudioScreen;
