import { act, render } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { Provider } from 'react-redux';

import { createTestStore } from '../../dev/testing/createTestStore';
import { setThemeMode } from '../store/preferencesSlice';
import { LanguageProvider } from './LanguageContext';
import { ThemeProvider } from './ThemeContext';

test.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])(
  'the %s theme sets the native color scheme to %s',
  async (themeMode, expectedColorScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    const { store } = await createTestStore();
    store.dispatch(setThemeMode('light'));
    await render(
      <Provider store={store}>
        <LanguageProvider>
          <ThemeProvider />
        </LanguageProvider>
      </Provider>,
    );

    await act(() => store.dispatch(setThemeMode(themeMode)));

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
  },
);
