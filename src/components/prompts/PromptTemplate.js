import { parseTemplate } from '../../utils/promptTemplate';
import { detectScript } from '../../utils/script';
import { Paragraph } from '../common/Paragraph';
import { TextSpan } from '../common/TextSpan';

/** A prompt's `body` with its variables highlighted, or replaced by the Map `values`. */
export const PromptTemplate = ({ body, values, ...textProps }) => {
  const renderSegment = ({ text, variableName }, index) => {
    if (!variableName) {
      return text;
    }
    const value = values?.get(variableName)?.trim();
    const isMissing = values && !value;
    return (
      <TextSpan
        key={index}
        color={isMissing ? 'textMuted' : 'primary'}
        weight={isMissing ? 'regular' : 'semibold'}
      >
        {value || text}
      </TextSpan>
    );
  };

  return (
    <Paragraph {...textProps} script={detectScript(body)}>
      {parseTemplate(body).map(renderSegment)}
    </Paragraph>
  );
};
