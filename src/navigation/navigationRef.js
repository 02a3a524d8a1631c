import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from code outside the React tree. */
export const navigationRef = createNavigationContainerRef();
