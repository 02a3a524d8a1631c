import { useTranslation } from 'react-i18next';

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
      aria-label={t('characterCount', { characterCount, limit })}
    >
      {`${formatNumber(characterCount)} / ${formatNumber(limit)}`}
    </BilingualText>
  );
};
