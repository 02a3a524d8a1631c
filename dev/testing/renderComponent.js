import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { LanguageProvider } from '../../src/context/LanguageContext';
import { NoticeProvider } from '../../src/context/NoticeContext';
import { ServicesProvider } from '../../src/context/ServicesContext';
import { ThemeProvider } from '../../src/context/ThemeContext';
import { createFakeServices } from './createFakeServices';
import { createTestStore } from './createTestStore';

/** Renders a component that needs the theme and translations, but neither navigation nor the API. */
export async function renderComponent(element, { language } = {}) {
  const { services } = createFakeServices({ language, token: 'test-token' });
  const { store } = await createTestStore(services);
  const Providers = ({ children }) => (
    <ServicesProvider services={services}>
      <Provider store={store}>
        <LanguageProvider>
          <ThemeProvider>
            <NoticeProvider>{children}</NoticeProvider>
          </ThemeProvider>
        </LanguageProvider>
      </Provider>
    </ServicesProvider>
  );
  await render(element, { wrapper: Providers });
  return { services };
}
