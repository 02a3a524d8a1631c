import { createContext, useContext } from 'react';

import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '../../theme/typography';

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits all text in `children` to `MAX_BAR_FONT_SCALE`. */
export const BarTextScope = ({ children }) => (
  <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
    {children}
  </MaxFontScaleContext>
);

export function useMaxFontScale() {
  return useContext(MaxFontScaleContext);
}
