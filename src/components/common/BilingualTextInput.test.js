import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { BilingualTextInput } from './BilingualTextInput';

describe.each(['en', 'ur'])('under the "%s" UI', language => {
  test('shows Urdu right-to-left in the bundled Nastaliq font', async () => {
    await renderComponent(<BilingualTextInput value="نئی تصویر بنائیں" />, {
      language,
    });

    expect(screen.getByDisplayValue('نئی تصویر بنائیں')).toHaveStyle({
      fontFamily: 'NotoNastaliqUrdu-Regular',
      textAlign: 'right',
      writingDirection: 'rtl',
    });
  });

  test('shows English left-to-right in Inter', async () => {
    await renderComponent(<BilingualTextInput value="Is it ready?" />, {
      language,
    });

    expect(screen.getByDisplayValue('Is it ready?')).toHaveStyle({
      fontFamily: 'Inter-Regular',
      textAlign: 'left',
      writingDirection: 'ltr',
    });
  });
});

test('follows the UI language while it is empty', async () => {
  await renderComponent(<BilingualTextInput value="" />, { language: 'ur' });

  expect(screen.getByDisplayValue('')).toHaveStyle({ textAlign: 'right' });
});
