import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { setFontScale } from '../../../dev/testing/setFontScale';
import { ListRow } from './ListRow';

describe.each([
  { fontScale: 1, isValueUnderTitle: false, expectedLineLimit: 1 },
  { fontScale: 2, isValueUnderTitle: true, expectedLineLimit: undefined },
])(
  'at font scale $fontScale',
  ({ fontScale, isValueUnderTitle, expectedLineLimit }) => {
    beforeEach(async () => {
      await setFontScale(fontScale);
      await renderComponent(
        <ListRow title="Language" titleLineCount={1} value="English" />,
      );
    });

    test('positions the value', () => {
      const titleColumn = screen.getByText('Language').parent;

      expect(screen.getByText('English').parent === titleColumn).toBe(
        isValueUnderTitle,
      );
    });

    test('sets the line limit of the title', () => {
      expect(screen.getByText('Language').props.numberOfLines).toBe(
        expectedLineLimit,
      );
    });
  },
);
