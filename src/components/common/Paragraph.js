import { detectScript, getScriptDirection } from '../../utils/script';
import { BilingualText } from './BilingualText';
import { DirectionView } from './DirectionView';
import { extractText } from './textRuns';

/** Text that is aligned by its own script, whatever the UI language. */
export const Paragraph = ({
  children,
  script = detectScript(extractText(children)),
  containerStyle,
  ...textProps
}) => (
  <DirectionView direction={getScriptDirection(script)} style={containerStyle}>
    <BilingualText {...textProps} script={script}>
      {children}
    </BilingualText>
  </DirectionView>
);
