import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import chaiCup from '../../../assets/images/chai-cup.jpg';
import desertDunes from '../../../assets/images/desert-dunes.jpg';
import skylineDusk from '../../../assets/images/skyline-dusk.jpg';
import truckArt from '../../../assets/images/truck-art-floral.jpg';
import { CaptionedTiles } from './CaptionedTiles';

const SCENE_IMAGES = { chaiCup, desertDunes, skylineDusk, truckArt };

/** Sample pictures. Pressing one passes its prompt to `onSelect`. */
export const IdeaTiles = ({ sceneNames, aspectRatio, onSelect }) => {
  const { t } = useTranslation('studio');
  const tiles = sceneNames.map(sceneName => ({
    key: sceneName,
    caption: t(`ideas.${sceneName}.title`),
    picture: <Image source={SCENE_IMAGES[sceneName]} style={styles.image} />,
    onPress: () => onSelect(t(`ideas.${sceneName}.prompt`)),
  }));

  return (
    <CaptionedTiles
      title={t('ideasTitle')}
      tiles={tiles}
      aspectRatio={aspectRatio}
    />
  );
};

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
});
