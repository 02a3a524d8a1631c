import { nanoid } from '@reduxjs/toolkit';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useSelector } from 'react-redux';

import { Notification } from '../components/common/Notification';
import { Toast } from '../components/common/Toast';
import { selectIsSignedIn } from '../store/sessionSlice';
import { isDisplayableError } from '../utils/isDisplayableError';
import { useRequiredContext } from './useRequiredContext';

const NoticeContext = createContext(null);

/** Displays one toast and one in-app notification at a time, above screens and sheets. */
export const NoticeProvider = ({ children }) => {
  const isSignedIn = useSelector(selectIsSignedIn);
  const [toast, setToast] = useState(null);
  const [notification, setNotification] = useState(null);

  const hideToast = useCallback(() => setToast(null), []);
  const hideNotification = useCallback(() => setNotification(null), []);

  // A notification quotes the user's content, so it must not outlive the session.
  useEffect(() => {
    if (!isSignedIn) {
      hideNotification();
    }
  }, [isSignedIn, hideNotification]);

  const notices = useMemo(
    () => ({
      showToast: message => setToast({ message }),
      showErrorToast: errorOrMessage => {
        if (typeof errorOrMessage === 'string') {
          setToast({ message: errorOrMessage, isError: true });
        } else if (isDisplayableError(errorOrMessage)) {
          setToast({ error: errorOrMessage, isError: true });
        }
      },
      showNotification: content =>
        setNotification({ ...content, id: nanoid() }),
    }),
    [],
  );

  return (
    <NoticeContext value={notices}>
      {children}
      {toast && <Toast toast={toast} onHide={hideToast} />}
      {notification && (
        <Notification
          key={notification.id}
          notification={notification}
          onHide={hideNotification}
        />
      )}
    </NoticeContext>
  );
};

export function useNotices() {
  return useRequiredContext(NoticeContext, 'NoticeProvider');
}
