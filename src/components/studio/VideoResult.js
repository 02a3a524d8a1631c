import { useTranslation } from 'react-i18next';

import { useGetCreationsInfiniteQuery } from '../../api/creationsApi';
import { getPageItems } from '../../api/pagination';
import { useOpenCreation } from '../../hooks/useOpenCreation';
import { CreationActions } from '../creations/CreationActions';
import { CreationThumbnail } from '../creations/CreationThumbnail';
import { VideoPlayer } from '../media/VideoPlayer';
import { CaptionedTiles } from './CaptionedTiles';

const EARLIER_VIDEO_COUNT = 2;

export const VideoResult = ({ creation }) => {
  const { t } = useTranslation('studio');
  const openCreation = useOpenCreation();
  const { data: videoPages } = useGetCreationsInfiniteQuery('video');

  const earlierTiles = getPageItems(videoPages)
    .filter(video => video.status === 'done' && video.id !== creation.id)
    .slice(0, EARLIER_VIDEO_COUNT)
    .map(video => ({
      key: video.id,
      caption: video.prompt,
      picture: <CreationThumbnail creation={video} />,
      onPress: () => openCreation(video),
    }));

  return (
    <>
      <VideoPlayer creation={creation} />
      <CreationActions creation={creation} />
      {earlierTiles.length > 0 && (
        <CaptionedTiles
          title={t('video.earlier')}
          tiles={earlierTiles}
          aspectRatio={16 / 9}
        />
      )}
    </>
  );
};
