import Clock from 'lucide-react-native/icons/clock';

import { getErrorCode } from '../../api/errors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { isDisplayableError } from '../../utils/isDisplayableError';
import { InlineAlert } from './InlineAlert';

/** Shows the translation of an API or service error, if there is one to show. */
export const ErrorAlert = ({ error }) => {
  const getErrorMessage = useErrorMessage();

  if (!isDisplayableError(error)) {
    return null;
  }
  const message = getErrorMessage(error);

  return getErrorCode(error) === 'rate_limited' ? (
    <InlineAlert tint="warning" icon={Clock} title={message} />
  ) : (
    <InlineAlert title={message} />
  );
};
