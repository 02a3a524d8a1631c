import { useMemo } from 'react';

import { useTheme } from '../context/ThemeContext';

/** Returns `buildStyles(theme)`. Declare `buildStyles` outside the component. */
export function useStyles(buildStyles) {
  const theme = useTheme();
  return useMemo(() => buildStyles(theme), [buildStyles, theme]);
}
