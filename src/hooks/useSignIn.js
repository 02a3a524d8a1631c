import { useDispatch } from 'react-redux';

import { useUpdateAccountMutation } from '../api/accountApi';
import { useLanguage } from '../context/LanguageContext';
import { signIn } from '../store/sessionThunks';

/** Returns a function that starts the session of a verified `{ token, account }`. */
export function useSignIn() {
  const dispatch = useDispatch();
  const { language } = useLanguage();
  const [updateAccount] = useUpdateAccountMutation();

  return async session => {
    await dispatch(signIn(session));
    // The server writes mails in the account's language.
    if (session.account.language !== language) {
      updateAccount({ language });
    }
  };
}
