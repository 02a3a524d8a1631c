import { useTranslation } from 'react-i18next';

import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { countCharacters } from '../../utils/characters';
import { formatNumber } from '../../utils/formatNumber';
import { BilingualText } from './BilingualText';

export const CharacterCounter = ({ text, limit }) => {
  const { t } = useTranslation('common');
  const characterCount = countCharacters(text);

  return (
    <BilingualText
      variant="caption"
      color={characterCount > limit ? 'danger' : 'textMuted'}
      align="end"
      isTabular
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      aria-label={t('characterCount', { characterCount, limit })}
    >
      {`${formatNumber(characterCount)} / ${formatNumber(limit)}`}
    </BilingualText>
  );
};
